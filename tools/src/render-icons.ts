import path from "node:path";
import sharp from "sharp";

const ASSET_DIRECTORY = path.join(__dirname, "../../app/assets");
const ICON_SIZE_PX = 1024;

/** `logoSizePx` is the diameter of the circle around the rings. */
type IconLayout = { fileName: string; logoSizePx: number; offsetYPx?: number; background?: string };

const ICON_LAYOUTS: IconLayout[] = [
  // The offset centres the rings optically in the square. The App Store refuses an alpha channel.
  { fileName: "icon.png", logoSizePx: 800, offsetYPx: 24, background: "#0a0a0a" },
  // Android's launcher masks keep a circle of 66/108 of the image.
  { fileName: "adaptive-icon.png", logoSizePx: 560 },
  { fileName: "splash-icon.png", logoSizePx: 1024 },
];

const renderIcon = async ({ fileName, logoSizePx, offsetYPx = 0, background }: IconLayout): Promise<void> => {
  const marginPx = (ICON_SIZE_PX - logoSizePx) / 2;
  await sharp(path.join(ASSET_DIRECTORY, "logo.svg"))
    .resize(logoSizePx)
    .flatten(background ? { background } : false)
    .extend({
      top: marginPx + offsetYPx,
      bottom: marginPx - offsetYPx,
      left: marginPx,
      right: marginPx,
      background: background ?? "transparent",
    })
    .toFile(path.join(ASSET_DIRECTORY, fileName));
};

void Promise.all(ICON_LAYOUTS.map(renderIcon));
