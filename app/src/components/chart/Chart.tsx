import { clampValue } from "@cloverleaf/core/math";
import { useId, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from "react-native-svg";
import { useUnits } from "../../hooks";
import { GLYPH_WIDTH_RATIO, useGlyphWidth, useTheme } from "../../theme";
import { AppText } from "../app-text/AppText";
import { HelpText } from "../app-text/HelpText";
import { useMeasuredWidth } from "../screen/useMeasuredWidth";
import { findSmallestGap, layOutAxis, type ChartAxis, type ChartSeries } from "./chart-geometry";
import { ChartLegend } from "./ChartLegend";
import { ChartTickLabels } from "./ChartTickLabels";
import { placeSeriesLabels } from "./series-labels";
import { SeriesPath } from "./SeriesPath";

/** Lets a marker on the edge of the plot show whole. */
const CLIP_MARGIN = 5;
const MIN_LABELLED_POINT_COUNT = 20;
const MIN_DEFAULT_HEIGHT = 220;
const MAX_DEFAULT_ASPECT_RATIO = 2.2;

type Props = {
  /** Accessible description. */
  label: string;
  series: readonly ChartSeries[];
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  height?: number;
  /** Values of y marked by a thin horizontal rule. */
  referenceValues?: readonly number[];
  /** Value of x marked by a vertical rule. */
  cursorX?: number | null;
  /** Receives the value of x under a touch or drag. */
  onTouchX?(x: number): void;
};

export const Chart = ({
  label,
  series,
  xAxis,
  yAxis,
  height: fixedHeight,
  referenceValues = [],
  cursorX,
  onTouchX,
}: Props): ReactNode => {
  const { colors, textStyles } = useTheme();
  const units = useUnits();
  const clipId = `clip${useId().replace(/\W/g, "")}`;
  const [width, measureWidth] = useMeasuredWidth();
  const height = fixedHeight ?? Math.max(MIN_DEFAULT_HEIGHT, Math.round(width / MAX_DEFAULT_ASPECT_RATIO));
  const glyphWidth = useGlyphWidth("help");
  const fontSize = glyphWidth / GLYPH_WIDTH_RATIO;
  const font = { fontFamily: textStyles.help.fontFamily, fontSize };
  const formatNumber = (value: number): string => units.formatTrimmedNumber(value, 4);

  const points = series.flatMap((entry) => entry.points);
  const lines = series.filter((entry) => entry.kind === "line");
  const xValues = points.map((point) => point.x);
  const yValues = points
    .flatMap(({ y, low = y, high = y }) => [low, high])
    .concat(referenceValues, series.some((entry) => entry.kind === "bars") ? [0] : []);
  const [top, bottom] = [fontSize / 2, height - fontSize - 6];
  const y = layOutAxis(yAxis, {
    values: yValues,
    padding: 0,
    pixelRange: [bottom, top],
    formatNumber,
    getLabelExtentPx: () => fontSize,
  });
  const left = Math.max(...y.ticks.map((tick) => tick.text.length), 1) * glyphWidth + 8;
  const right = Math.max(width - 2.5 * glyphWidth, left + 1);
  const x = layOutAxis(xAxis, {
    values: xValues,
    padding: lines.length === series.length ? 0 : findSmallestGap(xValues) / 2,
    pixelRange: [left, right],
    formatNumber,
    getLabelExtentPx: (text) => (text.length + 1) * glyphWidth,
  });
  const drawHorizontalRules = (values: readonly number[]): string =>
    values.map((value) => `M${left} ${y.scale(value)}H${right}`).join("");

  const labelledSeries = series.filter((entry) => entry.label);
  // A label on a marker, a bar or a short line would hide one of its values.
  const labelBoxes = labelledSeries.every(
    (entry) => entry.kind === "line" && entry.points.length >= MIN_LABELLED_POINT_COUNT,
  )
    ? placeSeriesLabels(
        labelledSeries.map((entry) => ({
          text: entry.label ?? "",
          pixels: entry.points.map((point) => ({ x: x.scale(point.x), y: y.scale(point.y) })),
        })),
        { left, top, right, bottom },
        { width: glyphWidth, height: fontSize },
      )
    : null;

  const reportTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouchX?.(x.scale.invert(clampValue(nativeEvent.locationX, left, right)));

  return (
    <View accessible role="img" aria-label={label}>
      <HelpText>{yAxis.title}</HelpText>
      <View
        style={{ height }}
        pointerEvents="box-only"
        className="web:select-none"
        onLayout={measureWidth}
        onStartShouldSetResponder={() => onTouchX !== undefined}
        onResponderGrant={(event) => void reportTouch(event)}
        onResponderMove={reportTouch}
      >
        <Svg width={width} height={height}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect
                x={left - CLIP_MARGIN}
                y={top - CLIP_MARGIN}
                width={right - left + 2 * CLIP_MARGIN}
                height={bottom - top + 2 * CLIP_MARGIN}
              />
            </ClipPath>
          </Defs>
          <Path
            d={
              drawHorizontalRules(y.ticks.map((tick) => tick.value)) +
              x.ticks.map((tick) => `M${x.scale(tick.value)} ${top}V${bottom}`).join("")
            }
            stroke={colors.surface}
          />
          <Path
            d={`M${left} ${top}V${bottom}H${right}${drawHorizontalRules(referenceValues)}${cursorX == null ? "" : `M${x.scale(cursorX)} ${top}V${bottom}`}`}
            fill="none"
            stroke={colors.textSecondary}
          />
          <ChartTickLabels x={x} y={y} plotLeft={left} chartHeight={height} font={font} />
          <G clipPath={`url(#${clipId})`}>
            {series.map((entry, index) => (
              <SeriesPath
                key={index}
                series={entry}
                lineIndex={lines.indexOf(entry)}
                scaleX={x.scale}
                scaleY={y.scale}
              />
            ))}
          </G>
          {labelBoxes?.map((box, index) => (
            <G key={index}>
              <Rect x={box.left} y={box.top} width={box.right - box.left} height={fontSize} fill={colors.foreground} />
              <Text {...font} x={box.left + glyphWidth / 2} y={box.top + 0.8 * fontSize} fill={colors.background}>
                {box.text}
              </Text>
            </G>
          ))}
        </Svg>
      </View>
      <AppText size="help" tone="secondary" className="text-right">
        {xAxis.title}
      </AppText>
      {!labelBoxes && <ChartLegend series={series} />}
    </View>
  );
};
