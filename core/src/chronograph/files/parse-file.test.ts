import fc from "fast-check";
import { zipSync } from "fflate";
import Papa from "papaparse";
import { ChronographFileError, parseChronographFile } from ".";
import {
  ATHLON_ROWS,
  encodeFitFile,
  encodeText,
  encodeWorkbook,
  LABRADAR_CSV,
  MAGNETOSPEED_CSV,
  SHOTVIEW_CSV,
  SHOTVIEW_ROWS,
} from "./test-support/sample-exports";

const parseContent = (content, options) =>
  parseChronographFile(typeof content === "string" ? encodeText(content) : content, "export.csv", options);
const padRow = (row) => SHOTVIEW_ROWS[1].map((_, index) => row[index] ?? "");
const getLocalTime = (text) => new Date(text).getTime();
const listVelocities = ({ shotStrings }) => shotStrings.map(({ shots }) => shots.map((shot) => shot.velocityFps));

const GARMIN_SHOTS = [
  { velocityFps: 2701.4, firedAt: getLocalTime("2025-05-17T23:59:40") },
  { velocityFps: 2699.2, firedAt: getLocalTime("2025-05-18T00:00:10") },
];

test.each([
  ["CSV", SHOTVIEW_CSV, "Bergara, 41,5 gr"],
  ["re-saved CSV", Papa.unparse(Papa.parse(SHOTVIEW_CSV).data), "Bergara, 41,5 gr"],
  ["CSV with semicolons", Papa.unparse(SHOTVIEW_ROWS, { delimiter: ";" }), "Bergara, 41,5 gr"],
  ["CSV with reversed columns", Papa.unparse(SHOTVIEW_ROWS.map((row) => padRow(row).reverse())), "Bergara, 41,5 gr"],
  [
    "CSV with an extra column",
    Papa.unparse(SHOTVIEW_ROWS.map((row, index) => [...padRow(row), index > 0 ? "Lane 3" : ""])),
    "Bergara, 41,5 gr",
  ],
  ["XLSX", encodeWorkbook({ Sheet1: SHOTVIEW_ROWS }), "Bergara, 41,5 gr"],
  ["XLS", encodeWorkbook({ Sheet1: SHOTVIEW_ROWS }, "xls"), "Bergara, 41,5 gr"],
  ["FIT", encodeFitFile(GARMIN_SHOTS), "export"],
])("a Garmin string across midnight has the same shots and fingerprint as %s", (_format, content, name) => {
  expect(parseContent(content)).toMatchObject({
    brand: "Garmin Xero",
    printsPopulationSd: true,
    shotStrings: [
      {
        name,
        fingerprint: "56872da7-3fe6-5412-9f4a-c1f9405c7d07",
        shots: GARMIN_SHOTS,
        isDateAssumed: false,
        startedAt: GARMIN_SHOTS[0].firedAt,
        endedAt: GARMIN_SHOTS[1].firedAt,
      },
    ],
  });
});

test.each([
  ["JULI 02, 2024 23:08", "2024-07-02"],
  ["8. März 2025 um 23:08", "2025-03-08"],
  ["31. October 2026 at 23:45", "2026-10-31"],
  ["3 août 2025 à 23:01", "2025-08-03"],
])("ShotView's date %j is %s", (text, expectedDate) => {
  const { shotStrings } = parseContent(SHOTVIEW_CSV.replace(/May 17.*PM/, text));
  expect(shotStrings[0].startedAt).toBe(getLocalTime(`${expectedDate}T23:59:40`));
});

test("a sheet without a shot table is skipped by name", () => {
  const file = parseContent(encodeWorkbook({ Sheet1: SHOTVIEW_ROWS, Notes: [["Rounds"], [250]], Sheet3: [] }));
  expect([file.shotStrings.length, file.skippedSheetNames]).toEqual([1, ["Notes"]]);
});

test("an Athlon sheet takes its date from its name and keeps the order of shots within one minute", () => {
  const firedAt = getLocalTime("2025-09-20T14:05");
  const shots = [
    { velocityFps: 3000, firedAt },
    { velocityFps: 2899.93, firedAt: firedAt + 1 },
  ];
  expect(parseContent(encodeWorkbook({ "250920140312345": ATHLON_ROWS }))).toMatchObject({
    unit: "m/s",
    printsPopulationSd: true,
    shotStrings: [{ name: "6 Dasher 14:03", shots }],
  });
});

test("a LabRadar report has month-first dates and null for a failed reading", () => {
  const file = parseContent(LABRADAR_CSV);
  expect(listVelocities(file)).toEqual([[2850, null, 2844]]);
  expect(file).toMatchObject({
    unit: "fps",
    printsPopulationSd: false,
    shotStrings: [{ name: "Series 42", startedAt: getLocalTime("2025-03-04T09:15") }],
  });
});

test("an ambiguous date gives way to assumedDate", () => {
  const content = LABRADAR_CSV.replaceAll("03-04-2025", "03/04/2025");
  expect(parseContent(content).shotStrings[0].startedAt).toBeNull();
  expect(parseContent(content, { assumedDate: "2025-04-03" }).shotStrings[0]).toMatchObject({
    startedAt: getLocalTime("2025-04-03T09:15"),
    isDateAssumed: true,
  });
});

test("a spreadsheet's numeric date and time cells are read", () => {
  const cells = [1, 2850, { t: "n", v: 45720, z: "m/d/yy" }, { t: "n", v: 33_330 / 86_400, z: "h:mm" }];
  const { shotStrings } = parseContent(encodeWorkbook({ Sheet1: [["Shot ID", "V0", "Date", "Time"], cells] }));
  expect(shotStrings[0].shots).toEqual([{ velocityFps: 2850, firedAt: getLocalTime("2025-03-04T09:15:30") }]);
});

test("a serial number in the date column gives the date and the time", () => {
  const { shotStrings } = parseContent("ShotNumber;V0;CreationDateTime\n1;2850;45720,385764");
  expect(shotStrings[0].startedAt).toBe(getLocalTime("2025-03-04T09:15:30"));
});

test.each([
  ["Shot Number,V0.00m,V10.00m\n,m/s,m/s\n1,762.00,755.10", "m/s", "fps"],
  ['sep=;\n"ShotNumber";"SeriesName";"V0"\n1;"#003";762.000012', null, "m/s"],
])("LabRadar table %j names the unit %j", (content, expectedUnit, assumedUnit) => {
  const file = parseContent(content, { assumedUnit });
  expect([file.unit, listVelocities(file)]).toEqual([expectedUnit, [[2500]]]);
});

test("MagnetoSpeed series with equal velocities stay distinct", () => {
  const { unit, shotStrings } = parseContent(MAGNETOSPEED_CSV);
  const shots = [
    { velocityFps: 2601, firedAt: null },
    { velocityFps: 2615, firedAt: null },
  ];
  expect([unit, shotStrings]).toMatchObject([
    "fps",
    [
      { name: "Series 7", shots },
      { name: "Series 1", shots },
    ],
  ]);
  expect(shotStrings[0].fingerprint).not.toBe(shotStrings[1].fingerprint);
});

test.each([
  ["an empty file", "", /no shots/],
  ["a FIT file of another kind", encodeFitFile([]), /no shots/],
  ["prose", "Bring targets and a stapler.", /not recognised/],
  ["a photo", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 1, 1), /not recognised/],
  ["an archive", zipSync({ "notes.txt": encodeText("2700") }), /not recognised/],
  ["ShotMarker", "May 1 2025,Relay 1\n,time,id,x (mm),y (mm),v (fps)\n,9:00:00 am,1,10,-4,1502", /at the target/],
  ["a LabRadar track", "Time (s);Vel (fps);Dist (yd);SNR\n0.0;2850.1;0.0;-", /report file/],
  ["a cut report", LABRADAR_CSV.split("\r\n0005")[0], /after 2 of its 3 shots/],
  ["a cut report with a gap", LABRADAR_CSV.replace("shots;0003", "shots;0004"), /after 3 of its 4 shots/],
  ["a report cut inside a row", LABRADAR_CSV.slice(0, -25), /middle of shot 5/],
  ["a cut XLS file", encodeWorkbook({ Sheet1: SHOTVIEW_ROWS }, "xls").slice(0, -100), /end is missing/],
  ["a corrupt FIT file", encodeFitFile(GARMIN_SHOTS).with(33, 0), /checksum/],
  ["a mistyped velocity", SHOTVIEW_CSV.replace("2699.2", "26g9.2"), /Line 4: "26g9.2"/],
  ["a large file", new Uint8Array(21 << 20), /20 MB/],
  ["a long list", "2700\n".repeat(20_001), /20000 lines/],
  ["a large sheet", zipSync({ "xl/workbook.xml": new Uint8Array(5 << 20) }, { level: 0 }), /4 MB of cells/],
])("%s is refused with its cause", (_title, content, expectedMessage) => {
  expect(() => parseContent(content)).toThrow(expectedMessage);
});

describe.each([
  ["ShotView", encodeText(SHOTVIEW_CSV)],
  ["LabRadar", encodeText(LABRADAR_CSV)],
  ["MagnetoSpeed", encodeText(MAGNETOSPEED_CSV)],
  ["FIT", encodeFitFile(GARMIN_SHOTS)],
  ["XLSX", encodeWorkbook({ Sheet1: SHOTVIEW_ROWS })],
  ["XLS", encodeWorkbook({ Sheet1: SHOTVIEW_ROWS }, "xls")],
])("%s", (_format, bytes) => {
  test("cut anywhere, the file gives whole strings or a message", () => {
    const expected = listVelocities(parseContent(bytes));
    fc.assert(
      fc.property(fc.nat(bytes.length), (length) => {
        let velocities;
        try {
          velocities = listVelocities(parseContent(bytes.slice(0, length)));
        } catch (error) {
          return error instanceof ChronographFileError;
        }
        expect(velocities).toEqual(expected.slice(0, velocities.length));
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
