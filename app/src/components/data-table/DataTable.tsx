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

const getTextClasses = (columnIndex: number, columnCount: number): string =>
  `${columnIndex === 0 ? "text-left" : "pl-0.5 text-right"} ${columnIndex < columnCount - 1 ? "pr-0.5" : ""}`;

/** The column rules take the width of the row's padding. */
const getRowClasses = (hasColumnRules = false): string => (hasColumnRules ? "" : "px-1");

const getCellClasses = (columnIndex: number, hasColumnRules = false): string =>
  `border-outline ${hasColumnRules && columnIndex > 0 ? "border-l" : ""}`;

/** Returns the props of `TableHeader` and `TableRow` at which `rows` fit a table that is `widthPx` wide. */
export const useTableLayout = (layout: TableLayout, rows: readonly TableRowText[], widthPx: number): TableLayout =>
  fitTableLayout(layout, rows, widthPx - ROW_PADDING_PX, { help: useGlyphWidth("help"), body: useGlyphWidth("body") });

export const TableHeader = ({ columns, hasColumnRules }: TableLayout): ReactNode => (
  <View role="row" className={`flex-row border-b-2 border-foreground bg-background ${getRowClasses(hasColumnRules)}`}>
    {columns.map(({ title, unit, weight = 1 }, columnIndex) => (
      <View
        key={columnIndex}
        role="columnheader"
        className={`justify-end py-1 ${getCellClasses(columnIndex, hasColumnRules)}`}
        style={{ flex: weight }}
      >
        <AppText size="help" className={`uppercase ${getTextClasses(columnIndex, columns.length)}`}>
          {title}
        </AppText>
        {unit ? (
          <AppText size="help" tone="secondary" className={getTextClasses(columnIndex, columns.length)}>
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
  hasColumnRules,
  cells,
  details,
  note,
  accessibleName,
  isSelected = false,
  onPress,
}: TableLayout & TableRowContent): ReactNode => {
  const className = `border-b border-surface ${getRowClasses(hasColumnRules)} ${isSelected ? "bg-foreground" : ""}`;
  const [role, cellRole] = accessibleName
    ? ([onPress ? "button" : "group", undefined] as const)
    : (["row", "cell"] as const);
  const secondaryTone = isSelected ? "inverse" : "secondary";
  const content = (
    <>
      <View className="grow flex-row">
        {cells.map((cell, columnIndex) => (
          <View
            key={columnIndex}
            role={cellRole}
            className={`py-1.5 ${onPress && !details?.some(Boolean) ? "justify-center" : ""} ${getCellClasses(columnIndex, hasColumnRules)}`}
            style={{ flex: columns[columnIndex]?.weight ?? 1 }}
          >
            <AppText
              size={textSize}
              tone={isSelected ? "inverse" : "primary"}
              className={getTextClasses(columnIndex, columns.length)}
            >
              {cell}
            </AppText>
            {details?.[columnIndex] ? (
              <AppText size="help" tone={secondaryTone} className={getTextClasses(columnIndex, columns.length)}>
                {details[columnIndex]}
              </AppText>
            ) : null}
          </View>
        ))}
      </View>
      {note ? (
        <AppText role={cellRole} size="help" tone={secondaryTone} className="-mt-1.5 pb-1.5 text-right">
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
