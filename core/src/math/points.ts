export type Point = { x: number; y: number };

export const computeDistance = (start: Point, end: Point): number => Math.hypot(end.x - start.x, end.y - start.y);
