import type { Reticle, ReticlePoint } from "@cloverleaf/core/ballistics";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { useTheme } from "../../../theme";
import { drawReticle, STADIA_RADIUS, VIEW_RADIUS } from "./reticle-paths";

type Props = { reticle: Reticle; point: ReticlePoint | null };

export const ReticleDrawing = ({ reticle, point }: Props): ReactNode => {
  const { colors, textStyles } = useTheme();
  const { lines, posts, dots, labels } = drawReticle(reticle);

  const renderMarker = ({ marksRight, marksDown, isOffReticle }: ReticlePoint): ReactNode => {
    const scale = STADIA_RADIUS / Math.max(reticle.extent, Math.abs(marksRight), Math.abs(marksDown));
    const [x, y] = [marksRight * scale, marksDown * scale];
    if (isOffReticle) {
      const transform = `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${((Math.atan2(y, x) * 180) / Math.PI).toFixed(2)})`;
      return (
        <Path
          d="M-4 -13L18 0L-4 13z"
          transform={transform}
          fill={colors.foreground}
          stroke={colors.background}
          strokeWidth={2}
        />
      );
    }
    return (
      <G>
        <Circle cx={x} cy={y} r={9} fill="none" stroke={colors.background} strokeWidth={6} />
        <Circle cx={x} cy={y} r={9} fill="none" stroke={colors.foreground} strokeWidth={3} />
        <Circle testID="hold-marker" cx={x} cy={y} r={2.5} fill={colors.foreground} />
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${reticle.unit} ${reticle.pattern} reticle`}
      className="aspect-square w-full max-w-[480px] self-center border-2 border-foreground"
    >
      <Svg width="100%" height="100%" viewBox={`${-VIEW_RADIUS} ${-VIEW_RADIUS} ${2 * VIEW_RADIUS} ${2 * VIEW_RADIUS}`}>
        <Circle r={VIEW_RADIUS + 40} fill="none" stroke={colors.surface} strokeWidth={80} />
        <Path d={lines} stroke={colors.textSecondary} strokeWidth={1} />
        <Path d={posts} stroke={colors.textSecondary} strokeWidth={5} />
        {dots !== "" && <Path d={dots} fill={colors.textSecondary} />}
        {labels.map(({ x, y, text, anchor }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fontFamily={textStyles.help.fontFamily}
            fontSize={16}
            fill={colors.textSecondary}
          >
            {text}
          </Text>
        ))}
        {point && renderMarker(point)}
      </Svg>
    </View>
  );
};
