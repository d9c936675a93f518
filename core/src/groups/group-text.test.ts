import { createUnitFormatter, IMPERIAL_UNITS } from "../units";
import { formatAngleCorrection } from "./group-text";

test.each([
  [0.72, -1.8, "Up 0.50, Left 0.20 MIL"],
  [0.01, -1.8, "Up 0.50 MIL"],
  [-0.72, 0, "Right 0.20 MIL"],
  [0, 0, "0.00 MIL"],
])("an offset of %p, %p in at 100 yd is corrected by %p", (offsetXIn, offsetYIn, expected) => {
  const group = { offsetXIn, offsetYIn, distanceYd: 100, clickUnit: "MIL" };
  expect(formatAngleCorrection(group, createUnitFormatter(IMPERIAL_UNITS))).toBe(expected);
});
