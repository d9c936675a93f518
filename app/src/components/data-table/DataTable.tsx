import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useGlyphWidth } from "../../theme";
import { AppText } from "../app-text/AppText";
import { useMeasuredWidth } from "../screen/useMeasuredWidth";
import { fitTableLayout, type TableLayout, type TableRowText } from "./table-layout";

export type { TableColumn, TableLayout } from "./table-layout";

const ROW_PADDING_PX = 8;

export type TableRowContent = TableRowText & {
  /** A line under the cells, for example "subsonic". */
  note?: string;
  /** Describes a row that has no enclosing table element, as in a list that also holds other content. */
  accessibleName?: string;
  isSelected?: boolean;
  onPress?(): void;
};

const getAlignment = (columnIndex: number): string => (columnIndex === 0 ? "text-left" : "pl-1 text-right");

/** Returns the props of `TableHeader` and `TableRow` at which `rows` fit a table that is `widthPx` wide. */
export const useTableLayout = (layout: TableLayout, rows: readonly TableRowText[], widthPx: number): TableLayout =>
  fitTableLayout(layout, rows, widthPx - ROW_PADDING_PX, { help: useGlyphWidth("help"), body: useGlyphWidth("body") });

export const TableHeader = ({ columns }: TableLayout): ReactNode => (
  <View role="row" className="flex-row border-b-2 border-foreground bg-background px-1 py-1">
    {columns.map(({ title, unit, weight = 1 }, columnIndex) => (
      <View key={columnIndex} role="columnheader" className="justify-end" style={{ flex: weight }}>
        <AppText size="help" className={`uppercase ${getAlignment(columnIndex)}`}>
          {title}
        </AppText>
        {unit ? (
          <AppText size="help" tone="secondary" className={getAlignment(columnIndex)}>
            {unit}
          </AppText>
        ) : null}
      </View>
    ))}
  </View>
);

export const TableRow = ({
  columns,
  textSize = "body",
  cells,
  details,
  note,
  accessibleName,
  isSelected = false,
  onPress,
}: TableLayout & TableRowContent): ReactNode => {
  const className = `justify-center border-b border-surface px-1 py-1.5 ${isSelected ? "bg-foreground" : ""}`;
  const [role, cellRole] = accessibleName
    ? ([onPress ? "button" : "group", undefined] as const)
    : (["row", "cell"] as const);
  const secondaryTone = isSelected ? "inverse" : "secondary";
  const content = (
    <>
      <View className="flex-row">
        {cells.map((cell, columnIndex) => (
          <View key={columnIndex} role={cellRole} style={{ flex: columns[columnIndex]?.weight ?? 1 }}>
            <AppText size={textSize} tone={isSelected ? "inverse" : "primary"} className={getAlignment(columnIndex)}>
              {cell}
            </AppText>
            {details?.[columnIndex] ? (
              <AppText size="help" tone={secondaryTone} className={getAlignment(columnIndex)}>
                {details[columnIndex]}
              </AppText>
            ) : null}
          </View>
        ))}
      </View>
      {note ? (
        <AppText role={cellRole} size="help" tone={secondaryTone} className="text-right">
          {note}
        </AppText>
      ) : null}
    </>
  );
  return onPress ? (
    <Pressable
      role={role}
      aria-label={accessibleName}
      onPress={() => onPress()}
      className={`min-h-12 active:opacity-60 ${className}`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role={role} aria-label={accessibleName} className={className}>
      {content}
    </View>
  );
};

type Props = TableLayout & { label: string; rows: readonly TableRowContent[] };

/** A short table. `VirtualTable` shows a long one. */
export const DataTable = ({ label, rows, ...preferredLayout }: Props): ReactNode => {
  const [widthPx, measureWidth] = useMeasuredWidth();
  const layout = useTableLayout(preferredLayout, rows, widthPx);
  return (
    <View role="table" aria-label={label} onLayout={measureWidth}>
      <TableHeader {...layout} />
      {rows.map((row, rowIndex) => (
        <TableRow key={rowIndex} {...layout} {...row} />
      ))}
    </View>
  );
};
