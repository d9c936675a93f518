import { clampValue } from "@cloverleaf/core/math";
import type { PixelPoint } from "@cloverleaf/core/vision";
import type { Random } from "../random";
import type { Color } from "./colors";
import type { SheetMaterial } from "./target-designs";

type LinearTransform = { a: number; b: number; c: number; d: number };

export const clampUnit = (value: number): number => clampValue(value, 0, 1);

/** The pixels of a square scene while holes are cut into it. `transform` maps sheet coordinates to pixel offsets. */
export class SheetRaster {
  /** The fraction of each pixel where the paper is gone. */
  private readonly openings: Float32Array;

  constructor(
    private readonly data: Uint8ClampedArray,
    private readonly size: number,
    private readonly transform: LinearTransform,
    readonly material: SheetMaterial,
    readonly lightAngle: number,
  ) {
    this.openings = new Float32Array(size * size);
  }

  get holeDiameterPx(): number {
    const { a, b, c, d } = this.transform;
    return Math.sqrt(Math.abs(a * d - b * c));
  }

  projectPoint({ x, y }: PixelPoint): PixelPoint {
    const { a, b, c, d } = this.transform;
    return { x: a * x + c * y + this.size / 2, y: b * x + d * y + this.size / 2 };
  }

  /** Visits the pixels within `radius` of the sheet point `center`. `radius`, `u` and `v` are in bullet radii. */
  visitDisc(center: PixelPoint, radius: number, visit: (index: number, u: number, v: number) => void): void {
    const { a, b, c, d } = this.transform;
    const { x, y } = this.projectPoint(center);
    const [extentX, extentY, scale] = [
      (Math.hypot(a, c) * radius) / 2,
      (Math.hypot(b, d) * radius) / 2,
      2 / (a * d - b * c),
    ];
    for (let row = Math.max(0, Math.floor(y - extentY)); row < Math.min(this.size, y + extentY); row++) {
      for (let column = Math.max(0, Math.floor(x - extentX)); column < Math.min(this.size, x + extentX); column++) {
        const u = (d * (column + 0.5 - x) - c * (row + 0.5 - y)) * scale;
        const v = (a * (row + 0.5 - y) - b * (column + 0.5 - x)) * scale;
        if (u * u + v * v < radius * radius) visit(row * this.size + column, u, v);
      }
    }
  }

  getBrightness(index: number): number {
    return Math.max(this.data[index * 4]!, this.data[index * 4 + 1]!, this.data[index * 4 + 2]!);
  }

  blendPixel(index: number, color: Color, alpha: number): void {
    for (let channel = 0; channel < 3 && alpha > 0; channel++) {
      this.data[index * 4 + channel]! += (color[channel]! - this.data[index * 4 + channel]!) * alpha;
    }
  }

  shadePixel(index: number, factor: number): void {
    for (let channel = 0; channel < 3; channel++) this.data[index * 4 + channel]! *= factor;
  }

  cutPixel(index: number, coverage: number): void {
    this.openings[index] = Math.max(this.openings[index]!, coverage);
  }

  /** Shows `backerData` through every opening, with the shadow that the opening's edge casts on it. */
  revealBacker(random: Random, backerData: Uint8ClampedArray): void {
    const shadowLengthPx = this.holeDiameterPx * random.logUniform(0.06, 0.5);
    const [shadowStrength, ambientLight] = [random.uniform(0.2, 0.8), Math.min(1, random.uniform(0.45, 1.4))];
    const offsets = [0.35, 0.7, 1, 1.3].map((fraction, index) => {
      const [length, angle] = [shadowLengthPx * fraction, this.lightAngle + (index % 2 === 0 ? 0.35 : -0.35)];
      return Math.round(length * Math.sin(angle)) * this.size + Math.round(length * Math.cos(angle));
    });
    for (let index = 0; index < this.openings.length; index++) {
      if (this.openings[index] === 0) continue;
      const litFraction =
        offsets.reduce((sum, offset) => sum + (this.openings[index + offset] ?? 0), 0) / offsets.length;
      const light = ambientLight * (1 - shadowStrength * (1 - litFraction));
      const color: Color = [
        backerData[index * 4]! * light,
        backerData[index * 4 + 1]! * light,
        backerData[index * 4 + 2]! * light,
      ];
      this.blendPixel(index, color, this.openings[index]!);
    }
  }
}
