import { inverse, Matrix, solve } from "ml-matrix";
import type { Point } from "../math";

/** A 3×3 projective transform in row-major order. */
export type Homography = readonly [number, number, number, number, number, number, number, number, number];

const createHomography = (values: readonly number[]): Homography => values as Homography;

/** Returns the transform that takes the four `sources` to the four `targets`. No three of either may be collinear. */
export const fitHomography = (sources: readonly Point[], targets: readonly Point[]): Homography => {
  const coefficients = sources.flatMap(({ x, y }, index) => {
    const target = targets[index]!;
    return [
      [x, y, 1, 0, 0, 0, -x * target.x, -y * target.x],
      [0, 0, 0, x, y, 1, -x * target.y, -y * target.y],
    ];
  });
  const constants = Matrix.columnVector(targets.flatMap(({ x, y }) => [x, y]));
  return createHomography([...solve(coefficients, constants).to1DArray(), 1]);
};

export const invertHomography = (matrix: Homography): Homography =>
  createHomography(inverse(Matrix.from1DArray(3, 3, [...matrix])).to1DArray());

/** Returns the homogeneous weight of the transformed point, which changes sign at the horizon of the plane. */
export const computeWeight = (matrix: Homography, { x, y }: Point): number => matrix[6] * x + matrix[7] * y + matrix[8];

export const applyHomography = (matrix: Homography, point: Point): Point => {
  const weight = computeWeight(matrix, point);
  return {
    x: (matrix[0] * point.x + matrix[1] * point.y + matrix[2]) / weight,
    y: (matrix[3] * point.x + matrix[4] * point.y + matrix[5]) / weight,
  };
};
