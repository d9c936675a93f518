import type { Reticle, ReticlePoint, ReticleZoom } from "@cloverleaf/core/ballistics";
import type { Row } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";

/** A calibration power implies the second focal plane unless the optic says otherwise. */
export const isSecondFocalPlane = (optic: Row<"optics"> | undefined): boolean =>
  optic?.focalPlane ? optic.focalPlane === "second" : optic?.calibrationMagnification != null;

export const describeReticlePoint = (point: ReticlePoint, { extent, unit }: Reticle, units: UnitFormatter): string => {
  if (point.isOffReticle) {
    const magnification = Math.floor((point.maxMagnification ?? 0) * 10) / 10;
    const alternative =
      magnification >= 1 ? `, or zoom out to ${units.formatTrimmedNumber(magnification, 1)}× or less` : "";
    return `The hold is off the reticle, whose marks end at ${extent} ${unit}. Dial it${alternative}.`;
  }
  const describeOffset = (marks: number, negativeWord: string, positiveWord: string): string[] =>
    Math.abs(marks) < 0.05
      ? []
      : [`${units.formatNumber(Math.abs(marks), 1)} ${marks > 0 ? positiveWord : negativeWord}`];
  const offsets = [
    ...describeOffset(point.marksDown, "above", "below"),
    ...describeOffset(point.marksRight, "left of", "right of"),
  ];
  return offsets.length === 0
    ? "Hold dead on."
    : `Put the target ${offsets.join(" and ")} centre on the ${unit} scale.`;
};

export const describeZoom = (
  { magnification, calibrationMagnification }: ReticleZoom,
  { unit }: Reticle,
  units: UnitFormatter,
): string =>
  `Second focal plane, true at ${units.formatTrimmedNumber(calibrationMagnification, 1)}×. At ${units.formatTrimmedNumber(magnification, 1)}×, 1 on the scale covers ${units.formatAngle(calibrationMagnification / magnification, unit)}.`;
