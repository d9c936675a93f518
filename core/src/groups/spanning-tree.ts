import type { Point } from "../math";

export type TreeEdge = { parentIndex: number; childIndex: number; length: number };

/** Returns the minimum spanning tree of `points` by Prim's algorithm. Every edge follows the edge to its parent. */
export const buildSpanningTree = (points: readonly Point[]): TreeEdge[] => {
  const edges: TreeEdge[] = [];
  const candidates = points.map(({ x, y }, index) => ({ x, y, index, parentIndex: 0, squaredLength: Infinity }));
  let latest = candidates.shift()!;
  while (candidates.length > 0) {
    const { x, y, index } = latest;
    latest = candidates[0]!;
    for (const candidate of candidates) {
      const squaredLength = (candidate.x - x) * (candidate.x - x) + (candidate.y - y) * (candidate.y - y);
      if (squaredLength < candidate.squaredLength) {
        candidate.squaredLength = squaredLength;
        candidate.parentIndex = index;
      }
      if (candidate.squaredLength < latest.squaredLength) latest = candidate;
    }
    candidates.splice(candidates.indexOf(latest), 1);
    edges.push({ parentIndex: latest.parentIndex, childIndex: latest.index, length: Math.sqrt(latest.squaredLength) });
  }
  return edges;
};

/** Returns the connected components that remain of the tree without its edges of `cutLength` or longer. */
export const cutSpanningTree = (points: readonly Point[], edges: readonly TreeEdge[], cutLength: number): Point[][] => {
  const componentByIndex = points.map((point) => [point]);
  for (const { parentIndex, childIndex, length } of edges) {
    if (length >= cutLength) continue;
    componentByIndex[childIndex] = componentByIndex[parentIndex]!;
    componentByIndex[childIndex].push(points[childIndex]!);
  }
  return [...new Set(componentByIndex)];
};
