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
  trip: Pick<Row<"trips">, "date" | "weather" | "notes">;
  rangeName?: string;
  /** One entry for each string and photo, or the trip's own when it has neither. */
  setups: readonly {
    gun?: Pick<Row<"guns">, "name" | "caliber">;
    opticName?: string;
    ammoName?: string;
    distanceYd?: number | null;
  }[];
  shotStrings: readonly ReportString[];
  targets: readonly ReportTarget[];
};
