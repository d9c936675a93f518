import { METERS_PER_FOOT } from "../../units";
import { createDataView } from "../data-view";
import { decodeText } from "../text";

const MAX_VELOCITY_FPS = 10_000;
const SPEED_OF_LIGHT_MPS = 299_792_458;
const RADAR_FREQUENCY_HZ = 24.08e9;
/** Velocity, angle, BC and drag model. */
const POCKET_PRO_PATTERN = /^\s*(\d+(?:\.\d+)?)\s*(?:,[^,\0]*){3}[\0\s]*$/;

const TRUE_BALLISTIC_FPS_PER_HZ = SPEED_OF_LIGHT_MPS / (2 * RADAR_FREQUENCY_HZ) / METERS_PER_FOOT;

const validateVelocity = (velocityFps: number): number | null =>
  velocityFps > 0 && velocityFps <= MAX_VELOCITY_FPS ? velocityFps : null;

/** Only the simple packet, type `0x0a`, has an exact length. */
const hasTrueBallisticLayout = ({ 0: type, length }: Uint8Array): boolean =>
  (type === 0x0a && length === 20) || (type === 0x0b && length >= 9) || (type === 0x0c && length >= 19);

/** Returns the muzzle velocity in fps, or null for an idle or malformed packet. */
export const decodeTrueBallisticVelocity = (packet: Uint8Array): number | null =>
  hasTrueBallisticLayout(packet)
    ? validateVelocity((createDataView(packet).getUint32(0) & 0xffffff) * TRUE_BALLISTIC_FPS_PER_HZ)
    : null;

/** Returns the velocity in fps, or null for a malformed packet. */
export const decodePocketProVelocity = (packet: Uint8Array): number | null =>
  validateVelocity(Number(POCKET_PRO_PATTERN.exec(decodeText(packet))?.[1]));
