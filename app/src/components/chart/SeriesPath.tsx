import { line } from "d3-shape";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { useTheme } from "../../theme";
import { findSmallestGap, type ChartPoint, type ChartSeries } from "./chart-geometry";

const DASH_PATTERNS = [undefined, "10 5", "2 4", "12 4 2 4", "5 3"];
const MAX_BAR_WIDTH = 36;

type Props = { series: ChartSeries; lineIndex: number; scaleX(x: number): number; scaleY(y: number): number };

/** Draws a whole series as one path, since each SVG element is a native view. */
export const SeriesPath = ({ series: { kind, points }, lineIndex, scaleX, scaleY }: Props): ReactNode => {
  const { colors } = useTheme();
  const joinShapes = (drawShape: (x: number, y: number, point: ChartPoint) => string): string =>
    points.map((point) => drawShape(scaleX(point.x), scaleY(point.y), point)).join("");
  if (points.length === 0) return null;

  switch (kind) {
    case "line": {
      const path = line<ChartPoint>(
        (point) => scaleX(point.x),
        (point) => scaleY(point.y),
      )(points);
      return (
        <Path
          d={path ?? ""}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={2}
          strokeDasharray={DASH_PATTERNS[lineIndex % DASH_PATTERNS.length]}
        />
      );
    }
    case "dots":
      return (
        <Path
          d={joinShapes((x, y) => `M${x - 3} ${y - 3}l6 6m0 -6l-6 6`)}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
        />
      );
    case "markers": {
      const path = joinShapes((x, y, { low, high }) => {
        const interval =
          low === undefined || high === undefined ? "" : `M${x - 5} ${scaleY(low)}h10m-5 0V${scaleY(high)}m-5 0h10`;
        return `M${x - 3} ${y - 3}h6v6h-6z${interval}`;
      });
      return <Path d={path} fill={colors.foreground} stroke={colors.foreground} strokeWidth={2} />;
    }
    case "bars": {
      const width = Math.min(
        0.7 * (scaleX(findSmallestGap(points.map((point) => point.x))) - scaleX(0)),
        MAX_BAR_WIDTH,
      );
      return (
        <Path
          d={joinShapes((x, y) => `M${x - width / 2} ${y}h${width}V${scaleY(0)}h${-width}z`)}
          fill={colors.foreground}
        />
      );
    }
  }
};
