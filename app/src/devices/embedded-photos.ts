import { fromByteArray } from "base64-js";
import { temporaryFiles } from "./file-system";
import { encodeJpeg } from "./normalize-photo";

const URI_PREFIX = "data:image/jpeg;base64,";
const MAX_EDGE_STEPS_PX = [1600, 1000, 500];

/** Returns `html` with at most `maxLength` characters. The element of each JPEG `data:` URI must set its own size. */
export const downscaleEmbeddedPhotos = async (html: string, maxLength: number): Promise<string> => {
  if (html.length <= maxLength) return html;
  const parts = html.split('"');
  for (const maxEdgePx of MAX_EDGE_STEPS_PX) {
    // In sequence, since each decoded photo takes up to 23 MB.
    for (const [index, part] of parts.entries()) {
      const photo = part.startsWith(URI_PREFIX) && (await encodeJpeg(part, maxEdgePx, temporaryFiles));
      if (photo) parts[index] = URI_PREFIX + fromByteArray(photo.bytes);
    }
    const downscaledHtml = parts.join('"');
    if (downscaledHtml.length <= maxLength) return downscaledHtml;
  }
  throw new RangeError(`html of length ${html.length} does not fit in maxLength ${maxLength}`);
};
