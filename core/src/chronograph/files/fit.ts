import {
  fitTimestampToUnixMilliseconds,
  readFitMessages,
  readFitUnsignedField,
  type FitRawMessage,
} from "fit-file-parser/raw";
import { createTruncationError } from "./errors";
import type { Reading, Series } from "./readings";

const SHOT_MESSAGE_NUMBER = 388;
const VELOCITY_FIELD_NUMBER = 0;
const UINT32_BASE_TYPE = 6;
const MILLIMETERS_PER_METER = 1000;

const readShot = ({ fields, littleEndian, timestamp }: FitRawMessage): Reading => {
  const velocityField = fields.find(({ fieldNumber }) => fieldNumber === VELOCITY_FIELD_NUMBER);
  return {
    velocity: (readFitUnsignedField(velocityField, UINT32_BASE_TYPE, 4, littleEndian) ?? 0) / MILLIMETERS_PER_METER,
    timestamp: timestamp === undefined ? undefined : fitTimestampToUnixMilliseconds(timestamp),
  };
};

export const readFitFile = (bytes: Uint8Array): Series[] => {
  try {
    const { messages } = readFitMessages(bytes, { messageNumbers: [SHOT_MESSAGE_NUMBER] });
    return [{ brand: "Garmin Xero", unit: "m/s", readings: messages.map(readShot) }];
  } catch {
    throw createTruncationError("its length or checksum is wrong");
  }
};
