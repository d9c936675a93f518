import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../theme";
import { ARTWORK_PATHS } from "./artwork-paths";

const GRID_WIDTH = 120;
const GRID_HEIGHT = 72;
const SIZES = { card: { width: 72, strokeWidth: 1.25 }, large: { width: 200, strokeWidth: 2 } } as const;

export type ArtworkName = keyof typeof ARTWORK_PATHS;

type Props = { name: ArtworkName; size?: keyof typeof SIZES };

export const Artwork = ({ name, size = "card" }: Props): ReactNode => {
  const { width, strokeWidth } = SIZES[size];
  const scale = width / GRID_WIDTH;
  return (
    <Svg
      width={width}
      height={GRID_HEIGHT * scale}
      viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}
      style={{ alignSelf: "center", flexShrink: 0 }}
      aria-hidden
    >
      <Path
        d={ARTWORK_PATHS[name]}
        fill="none"
        stroke={useTheme().colors.foreground}
        strokeWidth={strokeWidth / scale}
      />
    </Svg>
  );
};
