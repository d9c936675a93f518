import fc from "fast-check";
import { sanitizeFileName } from "./file-name";

test.each([
  ["Dope card 6.5 Creedmoor.pdf", "Dope card 6.5 Creedmoor.pdf"],
  ["Schießstand 7.62×39.pdf", "Schießstand 7.62×39.pdf"],
  ['.223/5.56 16" AR: 100%.csv', "223-5.56 16- AR- 100-.csv"],
  ["../../logbook.zip", "-..-logbook.zip"],
  ["9:30\u202fAM\n.pdf", "9-30 AM .pdf"],
  [".pdf", "cloverleaf.pdf"],
])("sanitizes %j", (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test("returns one visible path segment of at most 255 bytes with the same extension", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 300, size: "max" }), (stem) => {
      const fileName = sanitizeFileName(`${stem}.pdf`);
      expect(fileName).toMatch(/^(?!\.)[^/\\:%#?]+\.pdf$/);
      expect(Buffer.byteLength(decodeURI(encodeURI(fileName)))).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
