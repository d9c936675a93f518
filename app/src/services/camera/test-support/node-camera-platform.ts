import sharp from "sharp";
import type { CameraPlatform } from "../http-camera";

const BASELINE_FRAME_HEADER = Buffer.from([0xff, 0xc0, 0, 17, 8]);

export const nodeCameraPlatform: CameraPlatform = {
  fetchStream: (url, options) => fetch(url, options),
  photos: {
    // sharp reads headers only asynchronously.
    getImageSize: (bytes) => {
      const buffer = Buffer.from(bytes);
      const index = buffer.indexOf(BASELINE_FRAME_HEADER);
      return index < 0 ? null : { height: buffer.readUInt16BE(index + 5), width: buffer.readUInt16BE(index + 7) };
    },
    decodeJpeg: async (bytes, { size }) => {
      const data = await sharp(bytes)
        .resize({ ...size, fit: "fill" })
        .ensureAlpha()
        .raw()
        .toBuffer();
      return { data, ...size };
    },
  },
};
