import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../theme";

/** The glyphs that VT323 lacks, on a 24 × 24 grid. */
const ICON_PATHS = {
  arrowDown: "M12 4v15M6 13l6 6 6-6",
  arrowLeft: "M20 12H5M11 6l-6 6 6 6",
  arrowRight: "M4 12h15M13 6l6 6-6 6",
  arrowUp: "M12 20V5M6 11l6-6 6 6",
  backspace: "M8 5h14v14H8l-6-7zM12 9l6 6M18 9l-6 6",
  check: "M5 13l5 5 9-11",
  chevronDown: "M6 9l6 6 6-6",
  chevronLeft: "M15 5l-7 7 7 7",
  chevronRight: "M9 6l6 6-6 6",
  chevronUp: "M6 15l6-6 6 6",
  close: "M6 6l12 12M18 6L6 18",
  minus: "M5 12h14",
  plus: "M12 5v14M5 12h14",
  undo: "M9 4L4 9l5 5M5 9h15v10h-9",
  warning: "M12 3l10 18H2zM12 10v4M12 17v1",
} as const;

export type IconName = keyof typeof ICON_PATHS;

type Props = { name: IconName; size?: number; isInverse?: boolean };

export const Icon = ({ name, size = 20, isInverse = false }: Props): ReactNode => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={isInverse ? colors.background : colors.foreground}
        strokeWidth={2}
        strokeLinecap="square"
      />
    </Svg>
  );
};
