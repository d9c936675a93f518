import { mean } from "simple-statistics";
import { convertInchesToClicks } from "../ballistics";
import { computeDistance, type Point } from "../math";
import type { AngularUnit } from "../schema";
import { computeCenterUncertainty, computeCentroid } from "../statistics";
import { convertInchesToAngle } from "../units";
import { findFarthestPair } from "./geometry";

/** Points are inches on the target, x right and y up. */
export type GroupInputs = {
  holes: readonly Point[];
  aimPoint?: Point | null;
  distanceYd?: number | null;
  clickValue?: number | null;
  clickUnit?: AngularUnit | null;
};

/** Sizes are null for one hole, angles without a distance, offsets without an aim point, and clicks without an optic. */
export type GroupMeasurement = {
  holeCount: number;
  centroid: Point;
  /** Largest centre-to-centre distance. */
  sizeIn: number | null;
  sizeMoa: number | null;
  sizeMil: number | null;
  /** The holes that `sizeIn` spans. */
  farthestPair: [Point, Point] | null;
  meanRadiusIn: number | null;
  /** Centroid minus aim point. */
  offsetXIn: number | null;
  offsetYIn: number | null;
  /** The correction that moves the centroid onto the aim point; negative is down or left. */
  clicksUp: number | null;
  clicksRight: number | null;
  /** Radius about the centroid that holds the gun's true centre of impact with 95% confidence. */
  centerUncertaintyIn: number | null;
  /** The aim point is inside that radius, so the offset may be chance. */
  isOffsetWithinScatter: boolean | null;
};

const assertValidGroup = ({ holes, aimPoint, distanceYd, clickValue }: GroupInputs): void => {
  if (holes.length === 0) throw new RangeError("holes must contain at least 1 point, received 0");
  for (const { x, y } of aimPoint ? [...holes, aimPoint] : holes) {
    if (Number.isFinite(x) && Number.isFinite(y)) continue;
    throw new RangeError(`holes and aimPoint must have finite coordinates, received (${x}, ${y})`);
  }
  for (const [name, value] of Object.entries({ distanceYd, clickValue })) {
    if (value == null || (Number.isFinite(value) && value > 0)) continue;
    throw new RangeError(`${name} must be a finite number greater than 0, received ${value}`);
  }
};

export const measureGroup = (inputs: GroupInputs): GroupMeasurement => {
  assertValidGroup(inputs);
  const { holes, aimPoint, distanceYd } = inputs;
  const centroid = computeCentroid(holes);
  const farthestPair = findFarthestPair(holes);
  const sizeIn = farthestPair && computeDistance(...farthestPair);
  const centerUncertaintyIn = computeCenterUncertainty(holes);
  // Adding 0 turns -0 into 0.
  const offsetXIn = aimPoint ? centroid.x - aimPoint.x + 0 : null;
  const offsetYIn = aimPoint ? centroid.y - aimPoint.y + 0 : null;

  const convertSize = (unit: AngularUnit): number | null =>
    sizeIn === null || distanceYd == null ? null : convertInchesToAngle(sizeIn, distanceYd, unit);
  const countClicks = (offsetIn: number | null): number | null =>
    offsetIn === null || distanceYd == null ? null : convertInchesToClicks(-offsetIn, distanceYd, inputs);

  return {
    holeCount: holes.length,
    centroid,
    sizeIn,
    sizeMoa: convertSize("MOA"),
    sizeMil: convertSize("MIL"),
    farthestPair,
    meanRadiusIn: farthestPair && mean(holes.map((hole) => computeDistance(centroid, hole))),
    offsetXIn,
    offsetYIn,
    clicksUp: countClicks(offsetYIn),
    clicksRight: countClicks(offsetXIn),
    centerUncertaintyIn,
    isOffsetWithinScatter:
      aimPoint && centerUncertaintyIn !== null ? computeDistance(centroid, aimPoint) <= centerUncertaintyIn : null,
  };
};
