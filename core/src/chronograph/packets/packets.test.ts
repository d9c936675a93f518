import fc from "fast-check";
import * as packets from ".";

const parseHex = (text) => Uint8Array.from(text.split(" "), (digits) => parseInt(digits, 16));
const encodeText = (text) => new TextEncoder().encode(text);

// Shot 1 is from the test data of bcariveau/Ball-Calc; every other packet is constructed from the published layouts.
const ATHLON_SHOT = parseHex(
  "80 1C 22 01 26 10 31 20 27 50 04 50 D9 02 D9 02 D9 02 D9 02 00 00 00 00 00 00 E3 01 8D 03",
);
const ATHLON_FRAGMENTS = [
  "91 0F 81 01 0E 26 10 31 20 19 11 07 78 03 D9 0E 02",
  "92 0B 01 26 10 31 20 27 50 04 50 D9 02",
  "92 06 02 26 10 31 20 33",
  "93 0B 03 31 05 07 D9 0C 00 00 00 00 00",
].map(parseHex);

const assembleMessages = (notifications, intervalMs = 10) => {
  const assemble = packets.createAthlonAssembler();
  return notifications.flatMap((notification, index) => assemble(notification, index * intervalMs));
};

describe("Athlon", () => {
  const expectedShot = {
    shotNumber: 1,
    timeKey: "2610312027500450",
    deviceTime: new Date(2026, 9, 31, 20, 27, 50, 450).getTime(),
    velocityFps: expect.closeTo(239.17),
  };

  test("a shot decodes wherever it is split", () => {
    for (let offset = 0; offset <= ATHLON_SHOT.length; offset++) {
      const messages = assembleMessages([ATHLON_SHOT.subarray(0, offset), ATHLON_SHOT.subarray(offset)]);
      expect(messages.map(packets.decodeAthlonShot)).toEqual([expectedShot]);
    }
  });

  test("an incomplete frame expires", () => {
    expect(assembleMessages([ATHLON_SHOT.subarray(0, 20), ATHLON_SHOT.subarray(20)], 601)).toEqual([]);
  });

  test("a shot decodes after arbitrary notifications", () => {
    const notification = fc.oneof(
      fc.uint8Array(),
      fc.nat(29).map((length) => ATHLON_SHOT.subarray(0, length)),
    );
    fc.assert(
      fc.property(fc.array(notification), (notifications) => {
        expect(packets.decodeAthlonShot(assembleMessages([...notifications, ATHLON_SHOT]).at(-1))).toEqual(
          expectedShot,
        );
      }),
      { seed: 2 },
    );
  });

  test("a fragmented string decodes despite repeats and an interleaved shot", () => {
    const [first, second, third, last] = ATHLON_FRAGMENTS;
    const messages = assembleMessages([first, second, ATHLON_SHOT, second, third, third, last, last]);
    expect(messages.map(packets.decodeAthlonString)).toEqual([
      null,
      [expectedShot, expect.objectContaining({ shotNumber: 2, velocityFps: expect.closeTo(1079.07) })],
    ]);
  });

  test.each([0, 1, 2, 3])("a string without fragment %i is discarded", (missingIndex) => {
    const messages = assembleMessages(ATHLON_FRAGMENTS.filter((_, index) => index !== missingIndex));
    expect(messages.map(packets.decodeAthlonString).filter(Boolean)).toEqual([]);
  });

  test("the clock command is local time in BCD", () => {
    expect(packets.encodeAthlonClockCommand(new Date(2026, 9, 31, 20, 19, 11))).toEqual(
      parseHex("80 07 66 26 10 31 20 19 11"),
    );
  });
});

test.each([
  ["0B 02 34 C7 3E A1 47 AE 03", expect.closeTo(2952.8, 1)],
  [`0C 02 04 6E${" 00".repeat(15)}`, expect.closeTo(2700, 1)],
  [`0A 02 04 6E${" 00".repeat(16)}`, expect.closeTo(2700, 1)],
  [`0A 02 04 6E${" 00".repeat(17)}`, null],
  ["0B 00 00 00 00 00 00 00 03", null],
  ["0B FF FF FF 00 00 00 00 03", null],
  ["0D 02 34 C7 3E A1 47 AE 03", null],
  ["0B 02 34 C7", null],
])("True Ballistic packet %s", (hex, expected) => {
  expect(packets.decodeTrueBallisticVelocity(parseHex(hex))).toEqual(expected);
});

test.each([
  ["912.4,0.5,0.031,4\0", 912.4],
  ["2912.4,-10.5,0.000,0\r\n\0\0", 2912.4],
  ["91", null],
  ["45.5,0.031,4\0", null],
  ["0,0,0,0\0", null],
  ["10001,0,0,0\0", null],
])("Pocket Pro packet %j", (text, expected) => {
  expect(packets.decodePocketProVelocity(encodeText(text))).toBe(expected);
});

test.each([
  ['{"n":3,"ok":1,"v":2701.5,"q":18,"b":"0badcafe"}', 2701.5],
  ['{"n":4,"ok":0,"why":"weak","b":"0badcafe"}', null],
  ['{"n":3,"ok":1,"v":27', undefined],
  ["null", undefined],
])("BLIPR packet %s", (text, expected) => {
  expect(packets.decodeBliprShot(encodeText(text))?.velocityFps).toBe(expected);
});

test("a Kestrel packet decodes to stored units, with null for missing values", () => {
  expect(packets.decodeKestrelReading(parseHex("BB 08 F3 FD 01 80 46 0D 8C 27 FF FF"))).toEqual({
    windMph: expect.closeTo(5),
    tempF: expect.closeTo(22.55),
    humidityPct: 33.98,
    pressureInHg: expect.closeTo(29.896),
  });
  expect(packets.decodeKestrelReading(parseHex("FF FF 01 80 01 80 FF FF 8C 27"))).toMatchObject({
    windMph: null,
    tempF: null,
    humidityPct: null,
  });
  expect(packets.decodeKestrelReading(new Uint8Array(20))).toBeNull();
  expect(packets.decodeKestrelReading(parseHex("BB 08 F3"))).toBeNull();
});

test("Athlon padding that fills two notifications is not a repeat", () => {
  const padding = new Uint8Array(20);
  const lastFragment = ATHLON_FRAGMENTS[3].with(1, 0x0b + 2 * padding.length);
  const messages = assembleMessages([...ATHLON_FRAGMENTS.slice(0, 3), lastFragment, padding, padding]);
  expect(messages.flatMap(packets.decodeAthlonString)).toMatchObject([{ shotNumber: 1 }, { shotNumber: 2 }]);
});
