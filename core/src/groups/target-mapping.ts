import { computeDistance, type Point } from "../math";
import type { ImagePoint, Row } from "../schema";
import { computeCrossProduct } from "./geometry";
import { applyHomography, computeWeight, fitHomography, invertHomography, type Homography } from "./homography";

/** Marks closer than this give a scale that is mostly placement error. */
const MIN_MARK_DISTANCE_PX = 10;
/** Sine of the smallest angle, about 10°, between two sides of a sheet. */
const MIN_CORNER_SINE = 0.17;

/** Clockwise from the top left, with y down. */
const UNIT_SQUARE: readonly Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export type PhotoSize = Pick<Row<"targetPhotos">, "widthPx" | "heightPx">;
export type PhotoGeometry = PhotoSize & Pick<Row<"targetPhotos">, "scale" | "sheet">;

/** Target points are inches, x right and y up, from the bottom left of the sheet or else of the image. */
export type TargetMapping = {
  convertToTarget(imagePoint: ImagePoint): Point;
  convertToImage(targetPoint: Point): ImagePoint;
  /** Diameter of the circle with a hole's area, at `imagePoint` or else at the centre of the sheet. */
  computeHoleDiameterPx(bulletDiameterIn: number, imagePoint?: ImagePoint): number;
};

export type MappingFailure =
  | "no-scale"
  | "marks-too-close"
  /** Two corners nearly coincide, or three are nearly collinear. */
  | "corners-degenerate"
  /** The outline intersects itself, is concave or runs counterclockwise. */
  | "corners-crossed"
  /** The horizon of the sheet's plane passes through the image, so part of the image has no target position. */
  | "perspective-too-steep";

type MappingResult = { mapping: TargetMapping; failure: null } | { mapping: null; failure: MappingFailure };

const convertToPixels = (photo: PhotoSize, { x, y }: ImagePoint): Point => ({
  x: x * photo.widthPx,
  y: y * photo.heightPx,
});

export const computeDistancePx = (photo: PhotoSize, start: ImagePoint, end: ImagePoint): number =>
  computeDistance(convertToPixels(photo, start), convertToPixels(photo, end));

const findCornerFailure = (cornersPx: readonly Point[]): MappingFailure | null => {
  const sines = cornersPx.map((corner, index) => {
    const [next, previous] = [cornersPx[(index + 1) % 4]!, cornersPx[(index + 3) % 4]!];
    const [nextSidePx, previousSidePx] = [computeDistance(corner, next), computeDistance(corner, previous)];
    if (Math.min(nextSidePx, previousSidePx) < MIN_MARK_DISTANCE_PX) return 0;
    return computeCrossProduct(corner, next, previous) / (nextSidePx * previousSidePx);
  });
  if (!sines.every((sine) => Math.abs(sine) >= MIN_CORNER_SINE)) return "corners-degenerate";
  return sines.every((sine) => sine > 0) ? null : "corners-crossed";
};

const createMapping = (photo: PhotoGeometry, targetToImage: Homography, defaultPoint: Point): MappingResult => {
  const imageToTarget = invertHomography(targetToImage);
  if (UNIT_SQUARE.some((corner) => computeWeight(imageToTarget, corner) <= 0)) {
    return { mapping: null, failure: "perspective-too-steep" };
  }
  const projectToPixels = (x: number, y: number): Point =>
    convertToPixels(photo, applyHomography(targetToImage, { x, y }));
  const mapping: TargetMapping = {
    convertToTarget: (imagePoint) => applyHomography(imageToTarget, imagePoint),
    convertToImage: (targetPoint) => applyHomography(targetToImage, targetPoint),
    computeHoleDiameterPx: (bulletDiameterIn, imagePoint) => {
      const { x, y } = imagePoint ? applyHomography(imageToTarget, imagePoint) : defaultPoint;
      const stepIn = 0.001;
      const origin = projectToPixels(x, y);
      const areaPx = computeCrossProduct(origin, projectToPixels(x + stepIn, y), projectToPixels(x, y + stepIn));
      return (bulletDiameterIn * Math.sqrt(Math.abs(areaPx))) / stepIn;
    },
  };
  return { mapping, failure: null };
};

/** Returns the mapping between image fractions and target inches, from the photo's `sheet` or else its `scale`. */
export const createTargetMapping = (photo: PhotoGeometry): MappingResult => {
  const { scale, sheet } = photo;
  if (sheet) {
    const { corners, widthIn, heightIn } = sheet;
    if (!(widthIn > 0 && heightIn > 0)) return { mapping: null, failure: "no-scale" };
    const failure = findCornerFailure(corners.map((corner) => convertToPixels(photo, corner)));
    if (failure !== null) return { mapping: null, failure };
    const cornersIn = UNIT_SQUARE.map(({ x, y }) => ({ x: x * widthIn, y: (1 - y) * heightIn }));
    return createMapping(photo, fitHomography(cornersIn, corners), { x: widthIn / 2, y: heightIn / 2 });
  }

  if (!scale || !(scale.lengthIn > 0)) return { mapping: null, failure: "no-scale" };
  const [start, end] = [convertToPixels(photo, scale.start), convertToPixels(photo, scale.end)];
  const markDistancePx = computeDistance(start, end);
  if (markDistancePx < MIN_MARK_DISTANCE_PX) return { mapping: null, failure: "marks-too-close" };
  // The pixels that one inch to the right on the target spans along each axis of the image.
  const stepXPx = (scale.isLevel ? end.x - start.x : markDistancePx) / scale.lengthIn;
  const stepYPx = (scale.isLevel ? end.y - start.y : 0) / scale.lengthIn;
  const xRow = [stepXPx / photo.widthPx, stepYPx / photo.widthPx, 0] as const;
  const yRow = [stepYPx / photo.heightPx, -stepXPx / photo.heightPx, 1] as const;
  const targetToImage: Homography = [...xRow, ...yRow, 0, 0, 1];
  return createMapping(photo, targetToImage, { x: 0, y: 0 });
};
