import type { ImagePoint } from "../schema";
import type { MeasuredGroup } from "./stored-groups";
import type { TargetMapping } from "./target-mapping";

const CAPTION_GAP_IN = 0.3;
const MIN_MARGIN_IN = 0.7;
const MARGIN_FRACTION = 0.3;

/** Where the editor and the report draw a group on its photo. */
export type GroupLayout = {
  center: ImagePoint;
  aimPoint: ImagePoint | null;
  /** The two holes that the size spans; empty for one hole. */
  sizeLine: ImagePoint[];
  /** Just above the holes and the aim point in the image, however the target is turned. */
  captionPoint: ImagePoint;
  /** The corners of a square that holds the holes, the aim point and the caption. */
  closeUpCorners: ImagePoint[];
};

export const computeGroupLayout = (
  { holes, aimPoint, centroid, farthestPair }: Omit<MeasuredGroup, "group">,
  { convertToImage }: TargetMapping,
): GroupLayout => {
  const points = aimPoint ? [...holes, aimPoint] : holes;
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right, bottom, top] = [
    Math.min(...xValues),
    Math.max(...xValues),
    Math.min(...yValues),
    Math.max(...yValues),
  ];
  const [x, y] = [(left + right) / 2, (bottom + top) / 2];
  const spanIn = Math.max(right - left, top - bottom);
  const radiusIn = spanIn / 2 + Math.max(MIN_MARGIN_IN, spanIn * MARGIN_FRACTION);
  const outlinePoints = points.flatMap((point) =>
    [-CAPTION_GAP_IN, CAPTION_GAP_IN].flatMap((gapIn) => [
      convertToImage({ x: point.x + gapIn, y: point.y }),
      convertToImage({ x: point.x, y: point.y + gapIn }),
    ]),
  );
  return {
    center: convertToImage(centroid),
    aimPoint: aimPoint && convertToImage(aimPoint),
    sizeLine: farthestPair?.map(convertToImage) ?? [],
    captionPoint: { x: convertToImage({ x, y }).x, y: Math.min(...outlinePoints.map((point) => point.y)) },
    closeUpCorners: [-radiusIn, radiusIn].flatMap((offsetX) =>
      [-radiusIn, radiusIn].map((offsetY) => convertToImage({ x: x + offsetX, y: y + offsetY })),
    ),
  };
};
