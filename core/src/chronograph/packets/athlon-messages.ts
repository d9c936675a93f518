import { METERS_PER_FOOT } from "../../units";
import { createDataView } from "../data-view";
import { ATHLON_CODES, ATHLON_FRAME_TYPES, type AthlonMessage } from "./athlon-frames";

export type AthlonShot = {
  shotNumber: number;
  /** The 8 time bytes in hexadecimal, which are equal in the shot event and in the current string. */
  timeKey: string;
  /** The device's clock, read as the phone's local time, in epoch milliseconds. */
  deviceTime: number;
  velocityFps: number;
};

const SHOT_EVENT_LENGTH = 27;
const SHOT_RECORD_LENGTH = 10;
const SHOT_COUNT_OFFSET = 13;
const TIME_PATTERN = /^(\d\d)(0[1-9]|1[0-2])([0-2]\d|3[01])([01]\d|2[0-3])([0-5]\d)([0-5]\d)(0\d{3})?/;

export const ATHLON_STRING_REQUEST = Uint8Array.of(ATHLON_FRAME_TYPES.event, 1, ATHLON_CODES.currentString);

/** Returns the local year, month, day, hour, minute and second of `date` in BCD. */
export const encodeAthlonTime = (date: Date): number[] =>
  [
    date.getFullYear() % 100,
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ].map((value) => parseInt(`${value}`, 16));

export const encodeAthlonClockCommand = (date: Date): Uint8Array =>
  Uint8Array.of(ATHLON_FRAME_TYPES.event, 7, ATHLON_CODES.setClock, ...encodeAthlonTime(date));

const decodeShotRecord = (data: Uint8Array, offset: number, shotNumber: number): AthlonShot | null => {
  if (offset + SHOT_RECORD_LENGTH > data.length) return null;
  const timeKey = Array.from(data.subarray(offset, offset + 8), (byte) => byte.toString(16).padStart(2, "0")).join("");
  const timeFields = TIME_PATTERN.exec(timeKey)
    ?.slice(1)
    .map((digits) => Number(digits ?? 0));
  if (!timeFields) return null;
  const [year = 0, month = 0, day, hour, minute, second, millisecond] = timeFields;
  return {
    shotNumber,
    timeKey,
    deviceTime: new Date(2000 + year, month - 1, day, hour, minute, second, millisecond).getTime(),
    velocityFps: createDataView(data).getUint16(offset + 8, true) / 10 / METERS_PER_FOOT,
  };
};

/** Returns null for any other or malformed message. */
export const decodeAthlonShot = ({ code, data }: AthlonMessage): AthlonShot | null =>
  code === ATHLON_CODES.shot && data.length >= SHOT_EVENT_LENGTH ? decodeShotRecord(data, 1, data[0]!) : null;

/** Returns the shots of the open string, none without an open string, or null for any other or malformed message. */
export const decodeAthlonString = ({ code, data }: AthlonMessage): AthlonShot[] | null => {
  if (code !== ATHLON_CODES.currentString) return null;
  if (data[0] === 0) return [];
  const shotCount = data[SHOT_COUNT_OFFSET];
  if (shotCount === undefined) return null;
  const shots = Array.from({ length: shotCount }, (_, index) =>
    decodeShotRecord(data, SHOT_COUNT_OFFSET + 1 + index * SHOT_RECORD_LENGTH, index + 1),
  );
  return shots.every((shot) => shot !== null) ? shots : null;
};
