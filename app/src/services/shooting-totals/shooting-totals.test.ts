import {
  ALL_TIME,
  describeCostCoverage,
  getAverageRoundCost,
  getMonthIndex,
  getShootingTotals,
  getTotalCost,
  listReportPeriods,
} from ".";
import { createGunLogbook } from "../upkeep/test-support/gun-logbook";

test("a cost says which rounds it omits", () => {
  const { store, ammo, addRow, addTrip } = createGunLogbook();
  const bulletId = addRow("components", { kind: "bullet", name: "Bullet", unit: "count" }).id;
  const handloadId = addRow("ammo", { name: "Handload", type: "rifle" }).id;
  addRow("stockEntries", { itemId: ammo.id, kind: "purchase", quantity: 100, totalPrice: 200, recordedAt: 0 });
  addRow("stockEntries", { itemId: bulletId, kind: "purchase", quantity: 100, totalPrice: 50, recordedAt: 0 });
  addTrip({ date: "2026-01-31" }, [
    { unmeasuredRoundCount: 9, velocitiesFps: [2700] },
    { unmeasuredRoundCount: 99, state: "recording" },
  ]);
  addTrip({ date: "2026-02-01" }, [
    { unmeasuredRoundCount: 10, ammoId: handloadId, bulletId },
    { unmeasuredRoundCount: 30, ammoId: null, gunId: null },
  ]);
  addTrip({ date: "2026-03-01" }, []);

  const { overall, tripCount, byMonthIndex, byGunId, byAmmoId } = getShootingTotals(store, ALL_TIME);
  expect(tripCount).toBe(2);
  expect(getTotalCost(overall)).toEqual({ amount: 25, isPartial: true });
  expect(getAverageRoundCost(overall)).toEqual({ amount: 1.25, isPartial: true });
  expect(describeCostCoverage(overall)).toMatch(/only 20 of 50 rounds.*missing for 10 rounds/);
  expect(getTotalCost(byMonthIndex.get(getMonthIndex("2026-01")))).toEqual({ amount: 20, isPartial: false });
  expect(getTotalCost(byGunId.get(null))).toBeNull();
  expect(describeCostCoverage(byAmmoId.get(ammo.id))).toBe("");

  addTrip({ date: "2026-04-01" }, [{ unmeasuredRoundCount: 5 }]);
  expect(getShootingTotals(store, ALL_TIME).overall).toMatchObject({ roundCount: 55, amount: 35 });
});

test("periods hold whole calendar months", () => {
  const { store, addTrip } = createGunLogbook();
  ["2025-02-28", "2025-03-01", "2025-12-31", "2026-01-01", "2026-02-01"].forEach((date, index) =>
    addTrip({ date }, [{ unmeasuredRoundCount: 10 ** index }]),
  );
  const roundCounts = listReportPeriods(store, "2026-02-15").map((period) => [
    period.title,
    getShootingTotals(store, period).overall.roundCount,
  ]);
  expect(Object.fromEntries(roundCounts)).toEqual({
    "All time": 11111,
    "This month": 10000,
    "Last 3 months": 11100,
    "Last 12 months": 11110,
    2026: 11000,
    2025: 111,
  });
});
