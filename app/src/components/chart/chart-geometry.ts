import { clampValue } from "@cloverleaf/core/math";
import { scaleLinear, type ScaleLinear } from "d3-scale";

/** `low` and `high` draw an interval through the point. */
export type ChartPoint = { x: number; y: number; low?: number; high?: number };

/** Values are in display units. Lines take successive dash patterns, and `label` is drawn beside the series. */
export type ChartSeries = { kind: "line" | "markers" | "dots" | "bars"; points: readonly ChartPoint[]; label?: string };

export type ChartAxis = {
  /** Includes the unit, for example "Range (yd)". */
  title: string;
  /** Defaults to the extent of the data, rounded outward. Series are clipped to it. */
  domain?: readonly [number, number];
  /** Candidates; some are skipped when their labels would overlap. */
  ticks?: readonly number[];
  formatTick?(value: number): string;
};

export type AxisLayout = { scale: ScaleLinear<number, number>; ticks: { value: number; text: string }[] };

/** Returns the smallest positive difference between `values`, or 1 when all are equal. */
export const findSmallestGap = (values: readonly number[]): number => {
  const sortedValues = [...new Set(values)].sort((first, second) => first - second);
  const gap = sortedValues.reduce(
    (smallest, value, index) => Math.min(smallest, value - (sortedValues[index - 1] ?? -Infinity)),
    Infinity,
  );
  return Number.isFinite(gap) ? gap : 1;
};

type AxisOptions = {
  values: readonly number[];
  /** Added at both ends of the data's extent, instead of rounding it. */
  padding: number;
  pixelRange: readonly [number, number];
  formatNumber(value: number): string;
  getLabelExtentPx(text: string): number;
};

export const layOutAxis = (
  axis: ChartAxis,
  { values, padding, pixelRange, formatNumber, getLabelExtentPx }: AxisOptions,
): AxisLayout => {
  const minimum = values.reduce((first, second) => Math.min(first, second), values[0] ?? 0);
  const maximum = values.reduce((first, second) => Math.max(first, second), values[0] ?? 0);
  const margin = padding || (minimum === maximum ? 1 : 0);
  const lengthPx = Math.abs(pixelRange[1] - pixelRange[0]);
  const tickCount = clampValue(Math.round(lengthPx / 50), 2, 8);
  const scale = scaleLinear(axis.domain ?? [minimum - margin, maximum + margin], pixelRange);
  if (!axis.domain && padding === 0) scale.nice(tickCount);

  const ticks = (axis.ticks ?? scale.ticks(tickCount)).map((value) => ({
    value,
    text: (axis.formatTick ?? formatNumber)(value),
  }));
  const labelExtentPx = ticks.reduce((widest, tick) => Math.max(widest, getLabelExtentPx(tick.text)), 1);
  const stride = Math.ceil(labelExtentPx / findSmallestGap(ticks.map((tick) => scale(tick.value))));
  return { scale, ticks: ticks.filter((_tick, index) => index % stride === 0) };
};
