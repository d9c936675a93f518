import { METERS_PER_FOOT } from "../../units";
import { decodeText } from "../text";
import { createDataView } from "./data-view";

const MAX_VELOCITY_FPS = 10_000;
const SPEED_OF_LIGHT_MPS = 299_792_458;
const RADAR_FREQUENCY_HZ = 24.08e9;
const PACKET_LENGTHS_BY_TYPE: Record<number, number> = { 0x0a: 20, 0x0b: 9, 0x0c: 19 };
/** Velocity, angle, BC and drag model. */
const POCKET_PRO_PATTERN = /^\s*(\d+(?:\.\d+)?)\s*(?:,[^,\0]*){3}[\0\s]*$/;

const TRUE_BALLISTIC_FPS_PER_HZ = SPEED_OF_LIGHT_MPS / (2 * RADAR_FREQUENCY_HZ) / METERS_PER_FOOT;

const validateVelocity = (velocityFps: number): number | null =>
  velocityFps > 0 && velocityFps <= MAX_VELOCITY_FPS ? velocityFps : null;

/** Returns the muzzle velocity in fps, or null for an idle or malformed packet. */
export const decodeTrueBallisticVelocity = (packet: Uint8Array): number | null =>
  packet.length >= (PACKET_LENGTHS_BY_TYPE[packet[0] ?? 0] ?? Infinity)
    ? validateVelocity((createDataView(packet).getUint32(0) & 0xffffff) * TRUE_BALLISTIC_FPS_PER_HZ)
    : null;

/** Returns the velocity in fps, or null for a malformed packet. */
export const decodePocketProVelocity = (packet: Uint8Array): number | null =>
  validateVelocity(Number(POCKET_PRO_PATTERN.exec(decodeText(packet))?.[1]));
