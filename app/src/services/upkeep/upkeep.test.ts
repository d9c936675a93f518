import { deriveId } from "@cloverleaf/core/schema";
import fc from "fast-check";
import {
  getBarrelName,
  isBarrelDue,
  isCleaningDue,
  listBarrelSpans,
  listCleaningSpans,
  listEventTimes,
  listOutdatedAmmo,
} from ".";
import { createGunLogbook } from "./test-support/gun-logbook";

const DATE = "2026-06-01";
const getRoundCounts = (spans) => spans.map(({ roundCount }) => roundCount);

test("every offered time splits the rounds as it says, and the spans sum to the gun's total", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1, maxLength: 5 }),
      fc.nat(),
      (counts, choice) => {
        const { store, gun, addRow, addTrip } = createGunLogbook({ initialRoundCount: 500 });
        addTrip({ date: "2026-05-31" }, [{ unmeasuredRoundCount: 7 }]);
        addTrip(
          { date: DATE },
          counts.map((unmeasuredRoundCount) => ({ unmeasuredRoundCount })),
        );
        addTrip({ date: "2026-06-02" }, [{ unmeasuredRoundCount: 3 }]);
        const times = listEventTimes(store, gun.id, DATE, 0);
        expect(times).toHaveLength(counts.length + 1);
        const index = choice % times.length;
        const [earlierRoundCount, laterRoundCount] = [counts.slice(0, index), counts.slice(index)].map((part) =>
          part.reduce((sum, count) => sum + count, 0),
        );
        expect(times[index]).toMatchObject({ earlierRoundCount, laterRoundCount });
        addRow("gunCleanings", { gunId: gun.id, cleanedAt: times[index].timestamp });
        expect(getRoundCounts(listCleaningSpans(store, gun))).toEqual([laterRoundCount + 3, earlierRoundCount + 507]);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test("a string with a wrong clock counts on its trip's date", () => {
  const { store, gun, addRow, addTrip } = createGunLogbook();
  addTrip({ date: DATE }, [
    { unmeasuredRoundCount: 5, startedAt: Date.UTC(2000, 0) },
    { unmeasuredRoundCount: 6, startedAt: Date.UTC(2040, 0) },
  ]);
  const times = listEventTimes(store, gun.id, DATE, 0);
  for (const { timestamp } of [times[0], times.at(-1)]) addRow("gunCleanings", { gunId: gun.id, cleanedAt: timestamp });
  expect(getRoundCounts(listCleaningSpans(store, gun))).toEqual([0, 11, 0]);
});

test("a cleaning is due at the interval, ignoring recording strings and other guns", () => {
  const { store, gun, addRow, addTrip } = createGunLogbook({ cleaningIntervalRoundCount: 10 });
  const otherGun = addRow("guns", { name: "Other", type: "rifle" });
  addRow("gunCleanings", { gunId: otherGun.id, cleanedAt: Date.UTC(2027, 0) });
  addTrip({ date: DATE }, [
    { unmeasuredRoundCount: 9 },
    { unmeasuredRoundCount: 5, state: "recording" },
    { unmeasuredRoundCount: 50, gunId: otherGun.id },
  ]);
  expect([isCleaningDue(store, gun), isCleaningDue(store, otherGun)]).toEqual([false, false]);
  addTrip({ date: DATE }, [{ velocitiesFps: [2700] }]);
  expect(isCleaningDue(store, gun)).toBe(true);
});

test("a barrel's unlogged rounds come out of the gun's initial count", () => {
  const { store, gun, addRow, addTrip } = createGunLogbook({ initialRoundCount: 3000, barrelLifeRoundCount: 2500 });
  expect(isBarrelDue(store, gun)).toBe(true);
  addRow("barrelChanges", { gunId: gun.id, installedAt: Date.UTC(2025, 0), unloggedRoundCount: 800 });
  addTrip({ date: DATE }, [{ unmeasuredRoundCount: 20 }]);
  const spans = listBarrelSpans(store, gun);
  expect(getRoundCounts(spans)).toEqual([820, 2200]);
  expect(spans.map(({ id }) => getBarrelName(spans, id))).toEqual(["Barrel 2", "Original barrel"]);
  expect(isBarrelDue(store, gun)).toBe(false);
});

test("only velocities from before the barrel change are outdated", () => {
  const { store, gun, addRow } = createGunLogbook();
  for (const [name, fields] of [
    ["Trued", { trueVelocityFps: 2700, truedAt: 1000 }],
    ["Measured", { measuredVelocityFps: 2700, measuredAt: 1000 }],
    ["Recent", { measuredVelocityFps: 2700, measuredAt: 2000 }],
  ]) {
    const ammoId = addRow("ammo", { name, type: "rifle" }).id;
    addRow("loadProfiles", { gunId: gun.id, ammoId, ...fields }, deriveId(gun.id, ammoId));
  }
  addRow("barrelChanges", { gunId: gun.id, installedAt: 2000 });
  expect(new Set(listOutdatedAmmo(store, gun.id).map(({ name }) => name))).toEqual(new Set(["Measured", "Trued"]));
});
