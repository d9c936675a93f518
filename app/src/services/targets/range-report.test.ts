import { renderRangeReport } from "@cloverleaf/core/reports";
import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import { collectRangeReport } from ".";
import { changeTripSetup, listPhotoSetupUpdates } from "../trips";
import { createSampleTarget } from "./test-support/sample-target";

const renderReport = async ({ store, trip }, jpegBytes, units = createUnitFormatter(IMPERIAL_UNITS)) =>
  renderRangeReport(await collectRangeReport(store, { readImage: async () => jpegBytes }, trip), units);

test("prints the setup, each shot, the statistics and the measured photo, whose data appears once", async () => {
  const target = createSampleTarget({ weather: { tempF: 59, source: "manual" } });
  const stringId = target.addString().id;
  [2700, 2710, 2690, 1500, null].forEach((velocityFps, firedAt) =>
    target.insertRow("shots", { stringId, firedAt, velocityFps, isExcluded: velocityFps === 1500, source: "manual" }),
  );
  target.addGroup(
    [
      [-0.5, -1],
      [0.5, -1],
    ],
    { stringId },
  );
  const report = await renderReport(target, Uint8Array.of(1, 2, 3));
  const expectedTexts = [
    "1 May 2026",
    "Rifle • .308 Win • Scope",
    "59 °F",
    "Average 2700 fps • SD 10.0 • ES 20",
    "<td>2710</td>",
    "excluded",
    "1.00 in (0.95 MOA)</text>",
    "Up 4",
  ];
  for (const text of expectedTexts) expect(report).toContain(text);
  expect(report.match(/base64,AQID/g)).toHaveLength(1);
  expect(report).not.toMatch(/NaN|undefined|null|https?:/);

  const metricReport = await renderReport(target, null, createUnitFormatter(METRIC_UNITS, ","));
  expect(metricReport).toContain("2,5 cm (0,28 MIL)");
  expect(metricReport).toContain("not on this phone yet");
});

test("keeps a measured photo's gun and distance after the trip moves on, and lists both setups", async () => {
  const target = createSampleTarget();
  const { store, trip } = target;
  target.addGroup([[0, -1]]);
  const setup = { gunId: target.insertRow("guns", { name: "Pistol", type: "pistol" }).id, distanceYd: 25 };
  const changedTrip = store.commit("Edit", (transaction) => changeTripSetup(transaction, store, trip, setup)).result;
  target.addString(setup);
  const report = await renderReport({ store, trip: changedTrip }, null);
  for (const text of ["Pistol; Rifle • .308 Win • Scope", "25 yd; 100 yd", "Up 4"]) expect(report).toContain(text);
  expect(listPhotoSetupUpdates(store, changedTrip, trip)).toMatchObject([
    { fields: { gunId: null, distanceYd: null } },
  ]);
});

test("escapes every text that a user can type", async () => {
  const text = `"><script>alert(1)</script>`;
  const target = createSampleTarget({ notes: text });
  target.updateRow("guns", target.gun, { name: text, caliber: text });
  target.updateRow("optics", target.optic, { name: text });
  target.updateRow("ammo", target.ammo, { name: text });
  target.addGroup([[0, 0]], { stringId: target.addString({ name: text, notes: text, ammoId: target.ammo.id }).id });
  const report = await renderReport(target, null);
  expect(report).not.toContain("<script");
  expect(report.match(/&#60;script/g)).toHaveLength(10);
});
