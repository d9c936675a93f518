import { convertToUnit } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Chart, type ChartPoint } from "../../../components";
import { useChildRows, useUnits } from "../../../hooks";

const MAX_SHOT_COUNT = 30;
const MIN_CHART_HEIGHT = 76;
/** The chart takes a quarter of the window height above this. */
const PHONE_HEIGHT = 800;

type Props = { stringId: string };

/** Plots the latest shots that are in the statistics. */
export const VelocityChart = ({ stringId }: Props): ReactNode => {
  const unit = useUnits().getUnit("velocity");
  const shots = useChildRows("shots", stringId);
  const spareHeight = Math.max(useWindowDimensions().height - PHONE_HEIGHT, 0);
  const firstIndex = Math.max(0, shots.length - MAX_SHOT_COUNT);
  const points = shots
    .slice(firstIndex)
    .flatMap(({ velocityFps, isExcluded }, index): ChartPoint[] =>
      velocityFps === null || isExcluded ? [] : [{ x: firstIndex + index + 1, y: convertToUnit(velocityFps, unit) }],
    );
  if (points.length < 2) return null;
  return (
    <Chart
      label="Velocity of each shot"
      height={MIN_CHART_HEIGHT + Math.round(spareHeight / 4)}
      series={[
        { kind: "line", points },
        { kind: "markers", points },
      ]}
      xAxis={{ title: "Shot", ticks: points.map(({ x }) => x) }}
      yAxis={{ title: `Velocity (${unit.symbol})` }}
    />
  );
};
