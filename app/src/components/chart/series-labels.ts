type Pixel = { x: number; y: number };
export type Bounds = { left: number; top: number; right: number; bottom: number };
export type LabelBox = Bounds & { text: string };

const containsPixel = ({ left, top, right, bottom }: Bounds, { x, y }: Pixel): boolean =>
  x >= left && x <= right && y >= top && y <= bottom;

const doOverlap = (first: Bounds, second: Bounds): boolean =>
  first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom;

/** Puts each label on its series, clear of the other series and labels. Returns null when one has no such position. */
export const placeSeriesLabels = (
  series: readonly { text: string; pixels: readonly Pixel[] }[],
  plot: Bounds,
  glyph: { width: number; height: number },
): LabelBox[] | null => {
  const boxes: LabelBox[] = [];
  for (const entry of series) {
    const width = (entry.text.length + 1) * glyph.width;
    const anchors = entry.pixels.filter((pixel) => containsPixel(plot, pixel));
    if (anchors.length === 0) continue;
    const otherPixels = series.flatMap((other) => (other === entry ? [] : other.pixels));
    const box = [0.7, 0.5, 0.85, 0.3, 0.95, 0.15]
      .map((fraction) => {
        const { x, y } = anchors[Math.floor(fraction * anchors.length)]!;
        const left = Math.max(Math.min(x - width / 2, plot.right - width), plot.left);
        return { text: entry.text, left, right: left + width, top: y - glyph.height / 2, bottom: y + glyph.height / 2 };
      })
      .find(
        (candidate) =>
          candidate.right <= plot.right + 1 &&
          !boxes.some((placedBox) => doOverlap(placedBox, candidate)) &&
          !otherPixels.some((pixel) => containsPixel(candidate, pixel)),
      );
    if (!box) return null;
    boxes.push(box);
  }
  return boxes;
};
