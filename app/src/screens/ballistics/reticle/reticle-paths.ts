import type { Reticle } from "@cloverleaf/core/ballistics";
import { drawCircle } from "../../../components/artwork/circle-path";

/** The drawing is centred on 0, and the stadia end at `STADIA_RADIUS`. */
export const VIEW_RADIUS = 160;
export const STADIA_RADIUS = 140;
/** A mil-dot is 0.2 MIL across. */
const DOT_RADIUS_RATIO = 0.1;

export type ReticlePaths = {
  lines: string;
  posts: string;
  dots: string;
  labels: { x: number; y: number; text: string; anchor: "start" | "middle" }[];
};

const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

/** Returns one path for each kind of mark, since each SVG element is a native view. */
export const drawReticle = ({ pattern, markSpacing, extent }: Reticle): ReticlePaths => {
  const markCount = extent / markSpacing;
  const pitch = STADIA_RADIUS / markCount;
  const paths: ReticlePaths = { lines: "", posts: "", dots: "", labels: [] };

  for (const [dx, dy] of DIRECTIONS) {
    const drawTick = (offset: number, halfLength: number): string =>
      `M${dx * offset - dy * halfLength} ${dy * offset - dx * halfLength}l${2 * dy * halfLength} ${2 * dx * halfLength}`;
    paths.lines += `M0 0L${dx * STADIA_RADIUS} ${dy * STADIA_RADIUS}`;
    paths.posts += `M${dx * STADIA_RADIUS} ${dy * STADIA_RADIUS}L${dx * VIEW_RADIUS} ${dy * VIEW_RADIUS}`;

    for (let markIndex = 1; markIndex <= markCount; markIndex++) {
      const offset = markIndex * pitch;
      if (pattern !== "mil-dot") paths.lines += drawTick(offset, 5) + drawTick(offset - pitch / 2, 2.5);
      else if (markIndex < markCount) paths.dots += drawCircle(dx * offset, dy * offset, DOT_RADIUS_RATIO * pitch);

      const branchDotCount = pattern === "tree" && dy === 1 ? Math.ceil(markIndex / 2) : 0;
      for (let dotIndex = 1; dotIndex <= branchDotCount; dotIndex++) {
        paths.dots += drawCircle(dotIndex * pitch, offset, 1.3) + drawCircle(-dotIndex * pitch, offset, 1.3);
      }

      if (pattern !== "mil-dot" && markIndex % 2 === 1) continue;
      const text = String(markIndex * markSpacing);
      paths.labels.push(
        dy === 0
          ? { x: dx * offset, y: -10, text, anchor: "middle" }
          : { x: branchDotCount * pitch + 9, y: dy * offset + 4, text, anchor: "start" },
      );
    }
  }
  return paths;
};
