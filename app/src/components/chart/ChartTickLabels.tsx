import type { ReactNode } from "react";
import { Text } from "react-native-svg";
import { useTheme } from "../../theme";
import type { AxisLayout } from "./chart-geometry";

type Props = {
  x: AxisLayout;
  y: AxisLayout;
  plotLeft: number;
  chartHeight: number;
  font: { fontFamily: string; fontSize: number };
};

export const ChartTickLabels = ({ x, y, plotLeft, chartHeight, font }: Props): ReactNode => {
  const textProps = { ...font, fill: useTheme().colors.textSecondary };
  return (
    <>
      {y.ticks.map(({ value, text }) => (
        <Text key={value} {...textProps} x={plotLeft - 6} y={y.scale(value) + 0.3 * font.fontSize} textAnchor="end">
          {text}
        </Text>
      ))}
      {x.ticks.map(({ value, text }) => (
        <Text key={value} {...textProps} x={x.scale(value)} y={chartHeight - 4} textAnchor="middle">
          {text}
        </Text>
      ))}
    </>
  );
};
