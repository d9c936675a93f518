import { encodeAthlonTime } from "@cloverleaf/core/chronograph/packets";
import { encodeUint16, splitBytes, type FakePeripheral } from "./fake-peripheral";

const COMMANDS_UUID = "6e40ff02-b5a3-f393-e0a9-4174686c6f6e";
const EVENTS_UUID = "6e40ff03-b5a3-f393-e0a9-4174686c6f6e";
const FRAGMENT_DATA_LENGTH = 17;
const MAX_SHOT_COUNT = 255;
/** The app computes its own statistics, so these bytes stay 0. */
const STATISTICS = new Array<number>(16).fill(0);

const encodeFrame = (type: number, code: number, data: ArrayLike<number>): Uint8Array =>
  Uint8Array.of(type, data.length + 1, code, ...Array.from(data));

const encodeCurrentTime = (): number[] => {
  const date = new Date();
  return [...encodeAthlonTime(date), ...encodeUint16(parseInt(`${date.getMilliseconds()}`, 16)).reverse()];
};

export const createFakeAthlon = (): FakePeripheral => {
  let stringHeader: number[] = [];
  let shotRecords: number[][] = [];
  return {
    advertisement: { deviceId: "athlon-rangecraft", name: "AthlonVPR1_204817", serviceUuids: [] },
    serviceUuid: "6e40ff01-b5a3-f393-e0a9-4174686c6f6e",
    fireShot: (velocityFps, notify) => {
      if (velocityFps === null) return;
      if (shotRecords.length % MAX_SHOT_COUNT === 0) {
        shotRecords = [];
        stringHeader = [1, ...encodeCurrentTime(), 1, ...encodeUint16(1400)];
        notify(EVENTS_UUID, encodeFrame(0x80, 0x21, stringHeader));
      }
      const shotRecord = [...encodeCurrentTime(), ...encodeUint16(velocityFps * 3.048)];
      notify(EVENTS_UUID, encodeFrame(0x80, 0x22, [shotRecords.push(shotRecord), ...shotRecord, ...STATISTICS]));
    },
    writeValue: (uuid, [, , code], notify) => {
      if (uuid !== COMMANDS_UUID) return;
      if (code === 0x66) notify(EVENTS_UUID, encodeFrame(0x90, code, [0x4f, 0x4b, 0]));
      if (code !== 0x81) return;
      if (shotRecords.length === 0) return notify(EVENTS_UUID, encodeFrame(0x90, code, [0]));
      const data = Uint8Array.from([1, ...stringHeader, shotRecords.length, ...shotRecords.flat(), ...STATISTICS]);
      splitBytes(data, FRAGMENT_DATA_LENGTH).forEach((fragment, index, fragments) => {
        const laterType = index === fragments.length - 1 ? 0x93 : 0x92;
        notify(EVENTS_UUID, index === 0 ? encodeFrame(0x91, code, fragment) : encodeFrame(laterType, index, fragment));
      });
    },
  };
};
