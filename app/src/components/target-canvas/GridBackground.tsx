import type { Point } from "@cloverleaf/core/groups";
import { Points, Rect } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import type { Palette } from "../../theme";

type Props = { sideLength: number; cellCount: number; colors: Palette };

/** A square grid with axes through its centre. */
export const GridBackground = ({ sideLength, cellCount, colors }: Props): ReactNode => {
  const createLinePair = (offset: number): Point[] => [
    { x: offset, y: 0 },
    { x: offset, y: sideLength },
    { x: 0, y: offset },
    { x: sideLength, y: offset },
  ];
  const offsets = Array.from({ length: cellCount + 1 }, (_, index) => (index * sideLength) / cellCount);
  return (
    <>
      <Rect x={0} y={0} width={sideLength} height={sideLength} color={colors.background} />
      <Points mode="lines" points={offsets.flatMap(createLinePair)} strokeWidth={1} color={colors.surface} />
      <Points mode="lines" points={createLinePair(sideLength / 2)} strokeWidth={1} color={colors.textSecondary} />
    </>
  );
};
