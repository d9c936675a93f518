import CRC32 from "crc-32";
import type { SlicedTask } from "../scheduling";

/** About 2 ms without a JIT. */
const STEP_BYTES = 64 * 1024;

/** Returns the CRC-32 of `bytes` as a signed integer. `previousChecksum` is that of the preceding bytes. */
export function* computeChecksum(bytes: Uint8Array, previousChecksum = 0): SlicedTask<number> {
  let checksum = previousChecksum;
  for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
    checksum = CRC32.buf(bytes.subarray(offset, offset + STEP_BYTES), checksum);
    yield;
  }
  return checksum;
}
