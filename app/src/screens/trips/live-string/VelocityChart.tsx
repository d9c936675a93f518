import { convertToUnit } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Chart, type ChartPoint } from "../../../components";
import { useChildRows, useUnits } from "../../../hooks";

const MAX_SHOT_COUNT = 30;
const CHART_HEIGHT = 76;

type Props = { stringId: string };

/** Plots the latest shots that are in the statistics. */
export const VelocityChart = ({ stringId }: Props): ReactNode => {
  const unit = useUnits().getUnit("velocity");
  const shots = useChildRows("shots", stringId);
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
      height={CHART_HEIGHT}
      series={[
        { kind: "line", points },
        { kind: "markers", points },
      ]}
      xAxis={{ title: "Shot", ticks: points.map(({ x }) => x) }}
      yAxis={{ title: `Velocity (${unit.symbol})` }}
    />
  );
};
