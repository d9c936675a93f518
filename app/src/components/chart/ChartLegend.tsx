import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { AppText } from "../app-text/AppText";
import type { ChartSeries } from "./chart-geometry";
import { SeriesPath } from "./SeriesPath";

const SAMPLE_WIDTH = 44;
const SAMPLE_HEIGHT = 16;

/** Names the labelled series when a label on the plot would hide data. */
export const ChartLegend = ({ series }: { series: readonly ChartSeries[] }): ReactNode => {
  const lines = series.filter((entry) => entry.kind === "line");
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1">
      {series
        .filter((entry) => entry.label)
        .map((entry, index) => (
          <View key={index} className="max-w-full flex-row items-center gap-2">
            <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
              <SeriesPath
                series={{
                  kind: entry.kind,
                  points: (entry.kind === "line" ? [0, 1] : [0.85]).map((x) => ({ x, y: 0.5 })),
                }}
                lineIndex={lines.indexOf(entry)}
                scaleX={(x) => x * SAMPLE_WIDTH}
                scaleY={(y) => (1 - y) * SAMPLE_HEIGHT}
              />
            </Svg>
            <AppText size="help" className="shrink">
              {entry.label}
            </AppText>
          </View>
        ))}
    </View>
  );
};
