import { clampValue, computeDistance } from "@cloverleaf/core/math";
import type { PixelPoint } from "@cloverleaf/core/vision";
import { median, quantile } from "simple-statistics";
import type { Random } from "../random";
import type { Color } from "./colors";
import type { Scene } from "./scene";
import { clampUnit, type SheetRaster } from "./sheet-raster";

/** A photographed hole on plain paper or plain ink of colour `surround`. */
export type HoleCutout = { photo: Scene; center: PixelPoint; surround: Color; isOnInk: boolean };

/** Label boxes are drawn loosely, so a bullet's radius is less than half of a box. */
const BULLET_RADIUS_PER_LABEL = 0.42;

const readColor = ({ image }: Scene, x: number, y: number): Color => {
  const column = clampValue(Math.round(x) - 1, 0, image.width - 2);
  const row = clampValue(Math.round(y) - 1, 0, image.height - 2);
  const start = (row * image.width + column) * 4;
  const averageChannel = (index: number): number =>
    (image.data[index]! +
      image.data[index + 4]! +
      image.data[index + image.width * 4]! +
      image.data[index + image.width * 4 + 4]!) /
    4;
  return [averageChannel(start), averageChannel(start + 1), averageChannel(start + 2)];
};

export const findHoleCutouts = (photo: Scene): HoleCutout[] =>
  photo.holes.flatMap((center) => {
    const radius = photo.holeDiameterPx * 0.75;
    if (photo.holes.some((other) => other !== center && computeDistance(other, center) < 1.7 * radius)) return [];
    const ring = Array.from({ length: 63 }, (_, index) =>
      readColor(photo, center.x + radius * Math.cos(index / 10), center.y + radius * Math.sin(index / 10)),
    );
    const getChannel = (channel: number): number[] => ring.map((color) => color[channel]!);
    if (quantile(getChannel(1), 0.88) - quantile(getChannel(1), 0.12) > 35) return [];
    const surround: Color = [median(getChannel(0)), median(getChannel(1)), median(getChannel(2))];
    return [{ photo, center, surround, isOnInk: surround[1] < 95 }];
  });

/** Transfers a photographed hole to the sheet. The table seen through it is keyed out, so the new backer shows. */
export const pasteHoleCutout = (
  raster: SheetRaster,
  random: Random,
  position: PixelPoint,
  cutouts: readonly HoleCutout[],
): void => {
  let darkness = 0;
  raster.visitDisc(position, 1, (index) => (darkness += 110 - raster.getBrightness(index)));
  const { photo, center, surround, isOnInk } = random.pick(cutouts.filter((cutout) => cutout.isOnInk === darkness > 0));
  const [angle, radiusPx] = [random.angle(), photo.holeDiameterPx * BULLET_RADIUS_PER_LABEL];
  const [cosine, sine, contrast] = [
    radiusPx * Math.cos(angle),
    radiusPx * Math.sin(angle),
    random.logUniform(0.8, 2.2),
  ];
  raster.visitDisc(position, 1.7, (index, u, v) => {
    const color = readColor(photo, center.x + u * cosine - v * sine, center.y + u * sine + v * cosine);
    const [red, green, blue] = color.map((value, channel) => (value + 10) / (surround[channel]! + 10)) as [
      number,
      number,
      number,
    ];
    const weight = clampUnit((1.7 - Math.hypot(u, v)) * 2.2);
    if (green < 1) raster.shadePixel(index, 1 + (green ** contrast - 1) * weight);
    else raster.blendPixel(index, raster.material.paper, weight * clampUnit((color[1] - surround[1]) / 140));
    const redness = (red - blue) / (red + blue);
    raster.cutPixel(index, weight * clampUnit(Math.max((redness - 0.14) * 6, isOnInk ? 0 : (0.26 - green) * 10)));
  });
};
