import type { MeasuredGroup, PhotoGeometry } from "../../groups";
import type { ImagePoint, Row } from "../../schema";

export type ReportGroup = Omit<MeasuredGroup, "group"> &
  Pick<Row<"groups">, "clickValue" | "clickUnit"> & { stringName?: string };

export type ReportString = Pick<Row<"shotStrings">, "distanceYd" | "chargeGr" | "unmeasuredRoundCount" | "notes"> & {
  name: string;
  gunName?: string;
  ammoName?: string;
  shots: readonly Pick<Row<"shots">, "velocityFps" | "isExcluded">[];
  groups: readonly ReportGroup[];
};

export type ReportTarget = {
  photo: PhotoGeometry;
  /** A `data:` URI, or null when the device lacks the file. */
  imageUri: string | null;
  bulletDiameterIn: number | null;
  /** `shotNumber` is the position in its string of the shot that a camera paired with the hole. */
  holes: readonly (ImagePoint & { shotNumber?: number })[];
  groups: readonly ReportGroup[];
};

export type RangeReport = {
  trip: Pick<Row<"trips">, "date" | "distanceYd" | "weather" | "notes">;
  rangeName?: string;
  gun?: Pick<Row<"guns">, "name" | "caliber">;
  opticName?: string;
  ammoName?: string;
  shotStrings: readonly ReportString[];
  targets: readonly ReportTarget[];
};
