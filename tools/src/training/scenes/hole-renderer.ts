import type { PixelPoint } from "@cloverleaf/core/vision";
import type { Random } from "../random";
import { jitterColor, pickGray } from "./colors";
import { createHoleRays, type HoleRay, type HoleStyle, RAY_COUNT } from "./hole-shapes";
import { clampUnit, type SheetRaster } from "./sheet-raster";
import { sampleNoise } from "./textures";

const getRay = (rays: readonly HoleRay[], angle: number): HoleRay =>
  rays[Math.floor((angle / (2 * Math.PI) + 0.5) * RAY_COUNT) % RAY_COUNT]!;

/** Flakes the dark coating of a splatter target off around `center`. */
export const drawSplatter = (raster: SheetRaster, random: Random, center: PixelPoint, style: HoleStyle): void => {
  const { splatter } = raster.material;
  if (!splatter) return;
  const rays = createHoleRays(random, style, raster.lightAngle);
  raster.visitDisc(center, 3.4, (index, u, v) => {
    const edgeRadius = getRay(rays, Math.atan2(v, u)).splatterRadius + 0.25 * sampleNoise(u * 3 + center.x * 9, v * 3);
    raster.blendPixel(index, splatter, clampUnit((edgeRadius - Math.sqrt(u * u + v * v)) * 9));
  });
};

/** Draws the wipe ring, petals, cracks and torn fibres of a hole, and cuts its opening. */
export const drawHole = (raster: SheetRaster, random: Random, center: PixelPoint, style: HoleStyle): void => {
  const rays = createHoleRays(random, style, raster.lightAngle);
  const radiusPx = raster.holeDiameterPx / 2;
  const wipeColor = jitterColor(random, pickGray(random, 10, 130 - 90 * style.wipeStrength), 3);
  const [noiseX, noiseY, noiseFrequency] = [random.uniform(0, 256), random.uniform(0, 256), random.uniform(2, 6)];
  const [crackWidth, crackShadow] = [random.logUniform(0.04, 0.17) + 0.4 / radiusPx, random.logUniform(0.05, 0.5)];
  const [fiberStrength, rimShadow] = [random.uniform(0.35, 1), random.uniform(0, 0.5)];
  const [scaleU, scaleV] = [random.logUniform(0.92, 1.14), random.logUniform(0.92, 1.14)];
  raster.visitDisc(center, 2.1, (index, u, v) => {
    const radius = Math.sqrt((u * scaleU) ** 2 + (v * scaleV) ** 2);
    const angle = Math.atan2(v, u);
    const ray = getRay(rays, angle);
    if (radius > 1.45 && radius > ray.crackLength && radius > ray.openingRadius + ray.fiberWidth + 0.2) return;
    const noise = sampleNoise(noiseX + u * noiseFrequency, noiseY + v * noiseFrequency);

    const depth = ray.wipeRadius - radius;
    const wipeCoverage = clampUnit(0.5 + depth / (style.wipeSoftness + 1 / radiusPx));
    const soiling = 1 - (1 - style.petalSoiling) * clampUnit(1.5 * (depth / style.wipeWidth) - 0.7);
    raster.blendPixel(
      index,
      wipeColor,
      wipeCoverage * clampUnit(ray.wipeStrength * soiling * (1 + style.mottling * noise)),
    );

    const crackOffset = (angle - ray.crackAngle) * radius + 0.05 * noise;
    const taper = clampUnit((ray.crackLength - radius) * 2.5);
    const crack = taper * clampUnit(1 - Math.abs(crackOffset) / crackWidth);
    const crackFlank = taper * clampUnit(1 - Math.abs(crackOffset + 0.1) / crackWidth);
    const edgeDistance = radius - ray.openingRadius + 0.04 * noise;
    const fiber = clampUnit((ray.fiberWidth * (1 + noise) - edgeDistance) * radiusPx) * fiberStrength;
    raster.blendPixel(index, raster.material.paper, Math.max(fiber, crack * style.crackStrength));

    const shadow = Math.max(crackShadow * crackFlank, rimShadow * clampUnit(1 - edgeDistance * 7) * (1 + noise));
    raster.shadePixel(index, (1 + (ray.petalShade - 1) * clampUnit(1 + depth * 4)) * (1 - shadow));
    raster.cutPixel(index, clampUnit(0.5 - edgeDistance * radiusPx));
  });
};

/** Tears out the strip of paper between two touching holes. */
export const cutBridge = (raster: SheetRaster, random: Random, first: PixelPoint, second: PixelPoint): void => {
  const [spanU, spanV, halfWidth] = [2 * (second.x - first.x), 2 * (second.y - first.y), random.uniform(0.1, 0.55)];
  raster.visitDisc(first, Math.hypot(spanU, spanV) + 1, (index, u, v) => {
    const fraction = clampUnit((u * spanU + v * spanV) / (spanU ** 2 + spanV ** 2));
    const distance =
      Math.hypot(u - fraction * spanU, v - fraction * spanV) + 0.2 * sampleNoise(u * 3 + first.x * 9, v * 3);
    raster.cutPixel(index, clampUnit(((halfWidth - distance) * raster.holeDiameterPx) / 2));
  });
};
