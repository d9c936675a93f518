import { CFB } from "@e965/xlsx";
import { runInNewContext } from "node:vm";
import { parseChronographFile } from ".";
import { encodeWorkbook, SHOTVIEW_ROWS } from "./test-support/sample-exports";

/** The timeout turns an endless loop into a failure. */
const parseBytes = (bytes) =>
  runInNewContext("parse()", { parse: () => parseChronographFile(bytes, "export.xls") }, { timeout: 5_000 });

const createFile = (rows = SHOTVIEW_ROWS) => Buffer.from(encodeWorkbook({ Sheet1: rows }, "xls"));

const createRecord = (type, bodyHex) => {
  const record = Buffer.from(`00000000${bodyHex}`, "hex");
  record.writeUInt16LE(type);
  record.writeUInt16LE(record.length - 4, 2);
  return record;
};

/** Returns a list of three velocities whose second cell is the record `type`, with `tailHex` after the number. */
const createListFile = (type, tailHex) => {
  const container = CFB.read(createFile([[2700], [2710], [2720]]), { type: "buffer" });
  const stream = Buffer.from(CFB.find(container, "Workbook").content);
  const offset = stream.indexOf("03020e000100", 0, "hex");
  const record = createRecord(type, stream.toString("hex", offset + 4, offset + 18) + tailHex);
  CFB.utils.cfb_add(
    container,
    "/Workbook",
    Buffer.concat([stream.subarray(0, offset), record, stream.subarray(offset + 18)]),
  );
  return new Uint8Array(CFB.write(container, { type: "buffer" }));
};

test("a formula gives its stored result", () => {
  // Flags, the length of the tokens, and the integer token 2710.
  const tailHex = "000000000000" + "0300" + "1e960a";
  const [{ shots }] = parseBytes(createListFile(0x0006, tailHex)).shotStrings;
  expect(shots.map(({ velocityFps }) => velocityFps)).toEqual([2700, 2710, 2720]);
});

test.each([0x0006, 0x0206, 0x0018, 0x01b8, 0x0263])("a cell whose type has become %d is refused", (type) => {
  expect(() => parseBytes(createListFile(type, ""))).toThrow(/record is corrupt/);
});

test("a corrupt record length is refused", () => {
  const bytes = createFile();
  bytes[bytes.lastIndexOf("09081000", undefined, "hex") + 3] = 0xff;
  expect(() => parseBytes(bytes)).toThrow(/record is corrupt/);
});

test("a cycle of sectors or of directory entries, or a link to an unused entry, is refused", () => {
  const [sectorCycle, entryCycle, unusedEntryLink] = [createFile(), createFile(), createFile()];
  const [directorySector, tableSector] = [48, 76].map((offset) => entryCycle.readInt32LE(offset));
  sectorCycle.writeInt32LE(directorySector, 512 * (tableSector + 1) + 4 * directorySector);
  for (const entryIndex of [1, 2])
    entryCycle.writeInt32LE(3 - entryIndex, 512 * (directorySector + 1) + 128 * entryIndex + 76);
  unusedEntryLink.writeInt32LE(3, 512 * (directorySector + 1) + 68);
  for (const bytes of [sectorCycle, entryCycle, unusedEntryLink])
    expect(() => parseBytes(bytes)).toThrow(/index is corrupt/);
});
