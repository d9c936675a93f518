import { clampValue } from "@cloverleaf/core/math";

/** `weight` is the column's preferred share of the width. Without it, or when it would cut text, content decides. */
export type TableColumn = { title: string; unit?: string; weight?: number };

export type TableTextSize = "help" | "body";
export type TableLayout = {
  columns: readonly TableColumn[];
  textSize?: TableTextSize;
  /** True when the columns are too close to tell their gaps from a space between words. */
  hasColumnRules?: boolean;
};

export type TableRowText = {
  cells: readonly string[];
  /** A second, smaller line for each cell. */
  details?: readonly string[];
};

/** Reserved on each side of a cell that faces another column, for its padding and half of a rule. */
const CELL_INSET_PX = 3;

const sumValues = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);
const measureText = (text = ""): number => text.length;
const measureLongestWord = (text = ""): number => Math.max(...text.split(/[ \n]/).map(measureText));

/** Returns the weights and text size at which `rows` fit `widthPx`. Text shrinks first, and then wraps between words. */
export const fitTableLayout = (
  { columns, textSize = "body" }: TableLayout,
  rows: readonly TableRowText[],
  widthPx: number,
  glyphWidths: Record<TableTextSize, number>,
): TableLayout => {
  const measureColumns = (
    size: TableTextSize,
    measureCell: typeof measureText,
    measureTitle = measureLongestWord,
  ): number[] =>
    columns.map(({ title, unit }, index) => {
      const contentPx = rows.reduce(
        (widestPx, { cells, details }) =>
          Math.max(
            widestPx,
            measureCell(cells[index]) * glyphWidths[size],
            measureCell(details?.[index]) * glyphWidths.help,
          ),
        Math.max(measureTitle(title), measureLongestWord(unit)) * glyphWidths.help,
      );
      return contentPx + (index === 0 || index === columns.length - 1 ? 1 : 2) * CELL_INSET_PX;
    });
  const hasNarrowGaps = (size: TableTextSize): boolean =>
    (widthPx - sumValues(measureColumns(size, measureText, measureText))) / columns.length < glyphWidths[size] / 2;
  const createLayout = (size: TableTextSize, weights: readonly number[]): TableLayout => ({
    textSize: size,
    columns: columns.map((column, index) => ({ ...column, weight: weights[index] })),
    hasColumnRules: hasNarrowGaps(size),
  });

  const weights = columns.map((column) => column.weight ?? 1);
  for (const size of [textSize, "help"] as const) {
    const widthsPx = measureColumns(size, measureText);
    const sparePx = widthPx - sumValues(widthsPx);
    if (sparePx < 0) continue;
    const doWeightsFit = weights.every((weight, index) => (widthPx * weight) / sumValues(weights) >= widthsPx[index]!);
    return createLayout(size, doWeightsFit ? weights : widthsPx.map((width) => width + sparePx / columns.length));
  }

  const maxWidthsPx = measureColumns("help", measureText);
  const minWidthsPx = measureColumns("help", measureLongestWord);
  // Columns that need the least extra width get it first, so that a long name wraps before a number does.
  const getExtraPx = (index: number): number => maxWidthsPx[index]! - minWidthsPx[index]!;
  const widthsPx = [...minWidthsPx];
  for (const index of [...columns.keys()].sort((first, second) => getExtraPx(first) - getExtraPx(second))) {
    widthsPx[index]! += clampValue(widthPx - sumValues(widthsPx), 0, getExtraPx(index));
  }
  return createLayout("help", widthsPx);
};
