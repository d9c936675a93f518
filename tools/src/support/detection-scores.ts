import { computeDistance, matchNearestFirst } from "@cloverleaf/core/math";
import type { PixelPoint } from "@cloverleaf/core/vision";

/** Counts one-to-one matches, nearest first, within max(3 px, half of `holeDiameterPx`). */
export const countMatches = (
  detections: readonly PixelPoint[],
  labels: readonly PixelPoint[],
  holeDiameterPx: number,
): number =>
  matchNearestFirst(detections, labels, (detection, label) => {
    const distancePx = computeDistance(detection, label);
    return distancePx <= Math.max(3, holeDiameterPx / 2) ? distancePx : null;
  }).length;

/** Accumulates precision, recall and F1 over images. */
export class DetectionScore {
  private imageCount = 0;
  private matchCount = 0;
  private detectionCount = 0;
  private labelCount = 0;

  addImage(detections: readonly PixelPoint[], labels: readonly PixelPoint[], holeDiameterPx: number): void {
    this.imageCount++;
    this.matchCount += countMatches(detections, labels, holeDiameterPx);
    this.detectionCount += detections.length;
    this.labelCount += labels.length;
  }

  get f1(): number {
    return (2 * this.matchCount) / (this.detectionCount + this.labelCount);
  }

  formatRow(label: string): string {
    return [
      label.padEnd(34),
      `${String(this.imageCount).padStart(3)} images`,
      `${String(this.labelCount).padStart(4)} holes`,
      `precision ${(this.matchCount / this.detectionCount).toFixed(3)}`,
      `recall ${(this.matchCount / this.labelCount).toFixed(3)}`,
      `F1 ${this.f1.toFixed(3)}`,
    ].join("  ");
  }
}
