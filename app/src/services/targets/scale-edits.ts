import { computeDistancePx, type MappingFailure, type PhotoSize } from "@cloverleaf/core/groups";
import { targetPhotoSchema, type ImagePoint } from "@cloverleaf/core/schema";
import { z } from "zod";
import { defineStoredValue } from "../stored-value";
import type { AnalysisDraft, SheetCorners } from "./analysis-draft";

export const scaleLengthInSchema = targetPhotoSchema.shape.scale.unwrap().unwrap().shape.lengthIn;
const optionalLengthSchema = scaleLengthInSchema.nullable();

/** The lengths of the last saved analysis, offered for the next photo. */
export const LAST_SCALE_LENGTHS = defineStoredValue(
  "lastScaleLengths",
  z.object({ lengthIn: optionalLengthSchema, sheetWidthIn: optionalLengthSchema, sheetHeightIn: optionalLengthSchema }),
  { lengthIn: null, sheetWidthIn: null, sheetHeightIn: null },
);

const DEFAULT_SCALE_MARKS = [
  { x: 0.25, y: 0.5 },
  { x: 0.75, y: 0.5 },
];
const DEFAULT_CORNERS = [
  { x: 0.2, y: 0.2 },
  { x: 0.8, y: 0.2 },
  { x: 0.8, y: 0.8 },
  { x: 0.2, y: 0.8 },
];

/** Returns the two scale marks or the four corners, at their default positions until they are placed. */
export const listReferenceMarks = (draft: AnalysisDraft): readonly ImagePoint[] =>
  draft.scaleMethod === "corners" ? (draft.corners ?? DEFAULT_CORNERS) : (draft.scaleMarks ?? DEFAULT_SCALE_MARKS);

export const moveReferenceMark = (draft: AnalysisDraft, markIndex: number, point: ImagePoint): AnalysisDraft => ({
  ...draft,
  [draft.scaleMethod === "corners" ? "corners" : "scaleMarks"]: listReferenceMarks(draft).map((mark, index) =>
    index === markIndex ? point : mark,
  ),
});

/** Returns whether the outline of a draft in sheet mode is wider than tall in the image. */
export const isOutlineLandscape = (photo: PhotoSize, draft: AnalysisDraft): boolean => {
  const [topLeft, topRight, bottomRight, bottomLeft] = listReferenceMarks(draft) as SheetCorners;
  return (
    computeDistancePx(photo, topLeft, topRight) + computeDistancePx(photo, bottomLeft, bottomRight) >
    computeDistancePx(photo, topLeft, bottomLeft) + computeDistancePx(photo, topRight, bottomRight)
  );
};

const FAILURE_MESSAGES: Record<Exclude<MappingFailure, "no-scale">, string> = {
  "marks-too-close": "Drag the two marks farther apart.",
  "corners-degenerate": "Drag each mark to its own corner of the sheet.",
  "corners-crossed": "The corners are out of order. Match each mark to the corner that it names.",
  "perspective-too-steep": "The angle is too steep. Check the corners, or take the photo more square-on.",
};

/** Returns what the user must do to get a scale. */
export const describeScaleFailure = (draft: AnalysisDraft, failure: MappingFailure): string => {
  if (failure !== "no-scale") return FAILURE_MESSAGES[failure];
  if (draft.scaleMethod === "corners") {
    return draft.corners ? "Enter the sheet's width and height." : "Drag the four marks to the sheet's corners first.";
  }
  return draft.scaleMarks
    ? "Enter the distance between the marks."
    : "First drag the two marks to points a known distance apart, such as the sheet's edges.";
};
