import { formatCount } from "@cloverleaf/core/units";
import { scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { AppText, ExpandableList, HelpText, Section } from "../../../components";
import { drawCircle } from "../../../components/artwork/circle-path";
import { useUnits } from "../../../hooks";
import type { DispersionResult } from "../../../services/load-comparison";
import { useTheme } from "../../../theme";

const HOLE_RADIUS = 2.5;
const MARGIN_RATIO = 1.12;
const MIN_EXTENT = 0.01;

/** Overlays the groups of each load by their centres. All plots share one scale. */
export const CompositePlots = ({ results }: { results: readonly DispersionResult[] }): ReactNode => {
  const { colors } = useTheme();
  const units = useUnits();
  const isSingle = results.length === 1;
  const halfSize = isSingle ? 160 : 80;
  const extent = results
    .flatMap(({ holes, estimate }) => [...holes, { x: estimate.value, y: 0 }])
    .reduce((largest, { x, y }) => Math.max(largest, Math.abs(x), Math.abs(y)), MIN_EXTENT);
  const scale = scaleLinear([-MARGIN_RATIO * extent, MARGIN_RATIO * extent], [-halfSize, halfSize]);
  const ticks = scale.ticks(6);
  const drawRules = (offset: number): string =>
    `M${offset} ${-halfSize}V${halfSize}M${-halfSize} ${offset}H${halfSize}`;

  const renderPlot = ({ load, holes, estimate }: DispersionResult): ReactNode => (
    <View key={load.id} className={`gap-1 p-1 ${isSingle ? "w-full" : "w-1/2"}`}>
      <View
        accessible
        role="img"
        aria-label={`Composite of ${load.name}: ${formatCount(holes.length, "shot")}`}
        className="aspect-square w-full border-2 border-foreground"
      >
        <Svg width="100%" height="100%" viewBox={`${-halfSize} ${-halfSize} ${2 * halfSize} ${2 * halfSize}`}>
          <Path d={ticks.map((tick) => drawRules(scale(tick))).join("")} stroke={colors.surface} />
          <Path d="M-6 0H6M0 -6V6" stroke={colors.textSecondary} />
          <Circle
            r={scale(estimate.value)}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeDasharray="5 3"
          />
          <Path
            d={holes.map(({ x, y }) => drawCircle(scale(x), scale(-y), HOLE_RADIUS)).join("")}
            fill={colors.foreground}
          />
        </Svg>
      </View>
      <AppText size="help" className="pr-3">
        {load.name}
      </AppText>
    </View>
  );

  return (
    <Section title="All groups overlaid">
      <HelpText>
        {`Grid: ${units.formatTrimmedNumber(ticks[1]! - ticks[0]!, 3)} ${units.preferences.angle}. The dashed ring is the mean radius.`}
      </HelpText>
      <ExpandableList items={results} renderItem={renderPlot} className="-m-1 flex-row flex-wrap" />
    </Section>
  );
};
