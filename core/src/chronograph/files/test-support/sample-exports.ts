import { utils, write } from "@e965/xlsx";
import { FitBaseType, FitEncoder } from "fit-file-parser/encoder";

export const encodeText = (text) => new TextEncoder().encode(text);

export const encodeWorkbook = (rowsBySheet, bookType = "xlsx") => {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(workbook, { type: "array", bookType }));
};

export const encodeFitFile = (shots) => {
  const encoder = new FitEncoder();
  for (const { velocityFps, firedAt } of shots) {
    encoder.writeMessage(388, [
      { number: 253, size: 4, baseType: FitBaseType.Uint32, value: FitEncoder.toFitTimestamp(new Date(firedAt)) },
      { number: 0, size: 4, baseType: FitBaseType.Uint32, value: Math.round(velocityFps * 304.8) },
    ]);
  }
  return encoder.close();
};

export const SHOTVIEW_ROWS = [
  ["Bergara, 41,5 gr"],
  ["#", "Speed (FPS)", "Δ Avg (FPS)", "KE (FT-LB)", "Power Factor", "Time", "Clean Bore", "Cold Bore", "Shot Notes"],
  ["1", "2,701.4", "1.1", "--", "--", "11:59:40\u202fPM"],
  ["2", "2,699.2", "-1.1", "--", "--", "12:00:10\u202fAM"],
  ["-"],
  ["AVERAGE SPEED", "2,700.3"],
  ["SESSION NOTE", "Loaded March 3, 2024 at 18:00"],
  ["DATE", "May 17, 2025 at 11:58\u202fPM"],
];

export const SHOTVIEW_CSV = `\uFEFFBergara, 41,5 gr
\uFEFF${SHOTVIEW_ROWS[1].join(",")}
1, 2701.4, 1.1, , , 11:59:40\u202fPM, , , "" 
2, 2699.2, -1.1, , , 12:00:10\u202fAM, , , "" 
-,,,,,,
AVERAGE SPEED,2700.3,,,,,
DATE, "May 17, 2025 at 11:58\u202fPM",,,,,\uFEFF`;

export const ATHLON_ROWS = [
  ["Cartridge: 6 Dasher"],
  [],
  ["Average velocity", "899.2 MPS"],
  ["SHOT #", "SPEED (MPS)", "DEV/AVG (MPS)", "KE (J)", "POWER FACTOR", "TIME"],
  ["1", "914.4", "15.2", "0", "0", "2:05 PM"],
  ["2", "883.9", "-15.2", "0", "0", "2:05 PM"],
];

export const LABRADAR_CSV = [
  "sep=;",
  "Device ID;LBR-0012345;;\0\0   ",
  "\0\0   ",
  "Series No;0042;;\0\0   ",
  "Total number of shots;0003;;\0",
  "Units velocity;fps;;\0",
  "Stats - Average;nan;fps;",
  "",
  "Shot ID;V0;V10;V10;Ke0;Date;Time",
  "0001;2850;2830;2830;2525;03-04-2025;09:15:00;",
  "0002;0;2825;2825;0;03-04-2025;09:15:30;",
  "0005;2844;2824;2824;2514;03-04-2025;09:16:00;",
].join("\r\n");

export const MAGNETOSPEED_CSV = [7, 1]
  .flatMap((seriesNumber) => [
    `Series, ${seriesNumber}, Shots:, 2`,
    "Min,2601, Max,2615  ",
    "",
    "Series,Shot,Speed   ",
    ` ${seriesNumber}, 1, 2601, ft/s   `,
    ` ${seriesNumber}, 2, 2615, ft/s   `,
    "----,----,----,---- ",
  ])
  .join("\r\n");
