import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";

/** `weight` is the column's share of the width; use its widest text's character count. */
export type TableColumn = { title: string; unit?: string; weight?: number };

type LayoutProps = { columns: readonly TableColumn[]; textSize?: "help" | "body" };

export type TableRowContent = {
  cells: readonly string[];
  /** A line under the cells, for example "subsonic". */
  note?: string;
  isSelected?: boolean;
  onPress?(): void;
};

const getAlignment = (columnIndex: number): string => (columnIndex === 0 ? "text-left" : "text-right");

export const TableHeader = ({ columns }: LayoutProps): ReactNode => (
  <View role="row" className="flex-row border-b-2 border-foreground bg-background px-1 py-1">
    {columns.map(({ title, unit, weight = 1 }, columnIndex) => (
      <View key={columnIndex} role="columnheader" style={{ flex: weight }}>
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
  note,
  isSelected = false,
  onPress,
}: LayoutProps & TableRowContent): ReactNode => {
  const className = `flex-row flex-wrap content-center border-b border-surface px-1 py-1.5 ${isSelected ? "bg-foreground" : ""}`;
  const content = (
    <>
      {cells.map((cell, columnIndex) => (
        <AppText
          key={columnIndex}
          role="cell"
          size={textSize}
          tone={isSelected ? "inverse" : "primary"}
          className={getAlignment(columnIndex)}
          style={{ flex: columns[columnIndex]?.weight ?? 1 }}
        >
          {cell}
        </AppText>
      ))}
      {note ? (
        <AppText role="cell" size="help" tone={isSelected ? "inverse" : "secondary"} className="w-full text-right">
          {note}
        </AppText>
      ) : null}
    </>
  );
  return onPress ? (
    <Pressable role="row" onPress={() => onPress()} className={`min-h-12 active:opacity-60 ${className}`}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="row" className={className}>
      {content}
    </View>
  );
};

type Props = LayoutProps & { label: string; rows: readonly TableRowContent[] };

/** A short table. For a long one, put `TableHeader` and `TableRow` in a `FlashList`. */
export const DataTable = ({ label, rows, ...layout }: Props): ReactNode => (
  <View role="table" aria-label={label}>
    <TableHeader {...layout} />
    {rows.map((row, rowIndex) => (
      <TableRow key={rowIndex} {...layout} {...row} />
    ))}
  </View>
);
