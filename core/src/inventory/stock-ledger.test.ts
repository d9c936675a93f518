import fc from "fast-check";
import { computeStockCapacity, createStockLedger, formatStockQuantity } from ".";
import { createUnitFormatter, IMPERIAL_UNITS } from "../units";

const replayStock = (events) =>
  createStockLedger(
    events.filter(({ kind }) => kind !== "usage"),
    events
      .filter(({ kind }) => kind === "usage")
      .map(({ id, recordedAt, quantity }) => ({
        quantityPerRound: quantity,
        strings: [{ id, recordedAt, roundCount: 1 }],
      })),
  );

const eventLists = fc
  .array(
    fc.record({
      kind: fc.constantFrom("purchase", "count", "usage"),
      recordedAt: fc.nat(8),
      quantity: fc.nat(500).map((tenths) => tenths / 10),
      totalPrice: fc.option(fc.nat(100)),
      usageCutoffAt: fc.option(fc.nat(8), { freq: 2 }),
    }),
  )
  .map((events) => events.map((event, index) => ({ ...event, id: String(index) })));

test("the ledger does not depend on the order of the events, and no balance is negative", () => {
  const permutations = eventLists.chain((events) =>
    fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
  );
  fc.assert(
    fc.property(permutations, ([events, shuffledEvents]) => {
      const ledger = replayStock(events);
      expect(replayStock(shuffledEvents)).toEqual(ledger);
      expect(ledger.lines.filter(({ balance }) => balance < 0)).toEqual([]);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test("powder that exactly covers its charges has no shortfall and allows every round", () => {
  const count = { id: "count", kind: "count", recordedAt: 0, quantity: 3.3 };
  const usages = [1, 2, 3].map((recordedAt) => ({ id: String(recordedAt), kind: "usage", recordedAt, quantity: 1.1 }));
  expect(replayStock([count, ...usages]).lines.at(-1)).toMatchObject({ balance: 0, shortfall: 0 });
  expect(
    computeStockCapacity(new Map([["powder", replayStock([count])]]), { powderId: "powder", chargeGr: 1.1 }),
  ).toEqual({ roundCount: 3, limitingItemId: "powder", isPartial: true });
});

test.each([
  ["lb", 6_792.5, "0.97 lb"],
  ["lb", 41.5, "41.5 gr"],
  ["lb", 0, "0 lb"],
  ["kg", 7_000, "0.454 kg"],
  ["kg", 0.1, "0.006 g"],
])("formats powder kept in %s: %d gr is %s", (unit, quantity, expected) => {
  expect(formatStockQuantity({ kind: "powder", unit }, quantity, createUnitFormatter(IMPERIAL_UNITS))).toBe(expected);
});

test("the quantity from merged usage equals the balance of the last history line", () => {
  const timestamp = fc.nat(12);
  const event = fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom("purchase", "count", "usage", "usage", "usage"),
    recordedAt: timestamp,
    quantity: fc.nat(500).map((tenths) => tenths / 10),
    usageCutoffAt: fc.option(timestamp, { freq: 2 }),
  });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 20, size: "max" }), (events) => {
      const { quantity, lines } = replayStock(events);
      expect(quantity).toBe(lines.at(-1)?.balance ?? 0);

      const entries = events.filter(({ kind }) => kind !== "usage");
      const unsortedStrings = events
        .filter(({ kind }) => kind === "usage")
        .map((usage) => ({ ...usage, roundCount: Math.round(10 * usage.quantity) }));
      expect(createStockLedger(entries, [{ quantityPerRound: 0.1, strings: unsortedStrings }]).quantity).toBe(quantity);
    }),
    { seed: 6, numRuns: 500 },
  );
});
