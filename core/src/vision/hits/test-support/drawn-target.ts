import type { PixelPoint, RgbaImage } from "../../image";

export const PAPER_LEVEL = 215;
export const INK_LEVEL = 35;
const BACKER_LEVEL = 105;

/** Returns a copy of `image` with an antialiased ellipse. */
export const drawEllipse = (image: RgbaImage, center: PixelPoint, radii: PixelPoint, level: number): RgbaImage => {
  const data = image.data.slice();
  const right = Math.min(image.width, center.x + radii.x + 1);
  const bottom = Math.min(image.height, center.y + radii.y + 1);
  for (let y = Math.max(0, Math.floor(center.y - radii.y - 1)); y < bottom; y++) {
    for (let x = Math.max(0, Math.floor(center.x - radii.x - 1)); x < right; x++) {
      const radius = Math.sqrt(((x + 0.5 - center.x) / radii.x) ** 2 + ((y + 0.5 - center.y) / radii.y) ** 2);
      const coverage = Math.min(1, (1 - radius) * Math.min(radii.x, radii.y) + 0.5);
      const index = 4 * (y * image.width + x);
      if (coverage <= 0) continue;
      data[index] = data[index + 1] = data[index + 2] = Math.round(data[index]! * (1 - coverage) + level * coverage);
    }
  }
  return { ...image, data };
};

export const drawDisc = (image: RgbaImage, center: PixelPoint, diameterPx: number, level = BACKER_LEVEL): RgbaImage =>
  drawEllipse(image, center, { x: diameterPx / 2, y: diameterPx / 2 }, level);

/** Draws a ringed card with a black bull of radius `0.2 * height` on a mottled board. */
export const drawTarget = (width: number, height: number, center = { x: width / 2, y: height / 2 }): RgbaImage => {
  const data = new Uint8Array(4 * width * height).fill(255);
  const ringSpacing = 0.08 * height;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const radius = Math.hypot(x - center.x, y - center.y);
      const bull = Math.min(1, Math.max(0, 0.2 * height - radius));
      const ring = Math.max(0, 1 - Math.abs(radius - Math.round(radius / ringSpacing) * ringSpacing) / 1.3);
      const isOnCard = Math.max(Math.abs(x - center.x), Math.abs(y - center.y)) < 0.44 * height;
      const index = 4 * (y * width + x);
      data[index] = isOnCard
        ? PAPER_LEVEL + Math.abs(bull - ring) * (INK_LEVEL - PAPER_LEVEL)
        : 130 + 18 * Math.sin(x / 7 + 2 * Math.sin(y / 23)) * Math.sin(y / 11 + x / 37);
      data[index + 1] = data[index + 2] = data[index];
    }
  }
  return { data, width, height };
};

/** Draws a figure whose eyes and buttons have the size of a hole. */
export const drawPerson = (image: RgbaImage, x: number, holeDiameterPx: number, coatLevel: number): RgbaImage => {
  const unit = image.height / 10;
  const withCoat = drawEllipse(image, { x, y: 7 * unit }, { x: 2 * unit, y: 4.5 * unit }, coatLevel);
  const withHead = drawDisc(withCoat, { x, y: 1.8 * unit }, 2 * unit, 170);
  const eyes = [-0.4, 0.4].map((offset) => ({ x: x + offset * unit, y: 1.6 * unit }));
  const buttons = [4, 5.5, 7, 8.5].map((row) => ({ x, y: row * unit }));
  return [...eyes, ...buttons].reduce((result, center) => drawDisc(result, center, holeDiameterPx, 20), withHead);
};
