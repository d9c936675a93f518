import fc from "fast-check";
import { ammoSchema, createId } from "../schema";
import { findFactoryLoad, formatFactoryLoadName, listFilterOptions, searchFactoryLoads } from ".";

const allLoads = searchFactoryLoads("");

test("a blank query returns every load, and each makes a valid ammo row", () => {
  expect(new Set(allLoads.map((load) => load.id)).size).toBe(2637);
  const baseRow = { id: createId(), updatedAt: 1 };
  const invalidLoads = allLoads.filter(
    (load) =>
      !ammoSchema.safeParse({
        ...load,
        ...baseRow,
        name: formatFactoryLoadName(load),
        velocityFps: load.muzzleVelocityFps,
      }).success,
  );
  expect(invalidLoads).toEqual([]);
});

test("a load has its maker's figures", () => {
  const [load] = searchFactoryLoads("hornady precision hunter 6.5 creedmoor");
  expect(load).toMatchObject({ bulletGr: 143, muzzleVelocityFps: 2700, bulletDiameterIn: 0.264, testBarrelIn: 24 });
  expect(formatFactoryLoadName(load)).toBe("Hornady Precision Hunter 143 gr ELD-X");
  expect(findFactoryLoad(load.id)).toBe(load);
  expect(findFactoryLoad("fl-0000")).toBeNull();
});

const creedmoor = expect.stringMatching(/^6\.5 Creedmoor/);

test.each([
  ["6.5 cm 140", { caliber: creedmoor, bulletGr: 140 }],
  ["140 6.5cm", { caliber: creedmoor, bulletGr: 140 }],
  ["6,5 creedmoor", { caliber: creedmoor }],
  ["65 creedmor", { caliber: creedmoor }],
  ["308 gold medal", { caliber: ".308 Winchester", line: "Gold Medal" }],
  ["fgmm 308,175", { caliber: ".308 Winchester", line: "Gold Medal", bulletGr: 175 }],
  ["9x19", { caliber: "9mm Luger" }],
  ["9mm", { caliber: "9mm Luger" }],
  ["9 MM +P", { caliber: "9mm Luger", line: expect.stringContaining("+P") }],
  ["12 ga", { caliber: "12 Gauge" }],
  ["20ga slugs", { caliber: "20 Gauge" }],
  [".30-06", { caliber: ".30-06 Springfield" }],
  ["3006", { caliber: ".30-06 Springfield" }],
  ["30.06 ammo", { caliber: ".30-06 Springfield" }],
  ["30-30", { caliber: ".30-30 Winchester" }],
  ["300 win mag", { caliber: ".300 Winchester Magnum" }],
  ["300blk", { caliber: ".300 AAC Blackout" }],
  ["300 gr", { bulletGr: 300 }],
  ["223 55gr", { caliber: expect.stringMatching(/^\.223/), bulletGr: 55 }],
  ["7.62 x 39", { caliber: "7.62x39mm" }],
  ["762×39mm", { caliber: "7.62x39mm" }],
  ["7mm08", { caliber: "7mm-08 Remington" }],
  ["22lr", { caliber: ".22 LR" }],
  ["6.5 gr", { caliber: "6.5 Grendel" }],
  ["eldm", { bullet: "ELD Match" }],
  ["s&b 6.5x55", { maker: "Sellier & Bellot", caliber: "6.5x55 Swedish" }],
  ["horn prec hunt", { maker: "Hornady", line: "Precision Hunter" }],
])("every result of %j matches %j", (query, expected) => {
  const results = searchFactoryLoads(query);
  expect(results.length).toBeGreaterThan(0);
  for (const load of results) expect(load).toMatchObject(expected);
});

test.each([
  ["308", { caliber: ".308 Winchester" }],
  ["22", { caliber: ".22 LR" }],
  ["300", { caliber: ".300 Winchester Magnum" }],
  ["9m", { caliber: "9mm Luger" }],
  ["lapua", { maker: "Lapua" }],
  ["winchester", { maker: "Winchester" }],
])("the first result of %j matches %j", (query, expected) => {
  expect(searchFactoryLoads(query)[0]).toMatchObject(expected);
});

test("a cartridge alias that ends in a maker's name keeps both readings", () => {
  const calibers = new Set(searchFactoryLoads("308 norma").map((load) => load.caliber));
  expect([...calibers]).toEqual([".308 Norma Magnum", ".308 Winchester"]);
});

test.each(["6.5 creedmoor 140gr eld match", ".308 win federal 168", "7.62x39mm fmj", "9mm luger 124 grain"])(
  "every keystroke of %j has results",
  (query) => {
    const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1));
    expect(prefixes.filter((prefix) => searchFactoryLoads(prefix).length === 0)).toEqual([]);
  },
);

test.each(["zzz", "308 zzz", "патрон", "constructor", "308 ".repeat(10_000)])(
  "an unmatched query is empty (%#)",
  (query) => {
    expect(searchFactoryLoads(query)).toEqual([]);
  },
);

test("a load is found by its fields in any order", () => {
  const fieldOrders = fc.shuffledSubarray(["maker", "line", "bullet", "caliber", "bulletGr"], { minLength: 5 });
  fc.assert(
    fc.property(fc.constantFrom(...allLoads), fieldOrders, (load, fields) =>
      searchFactoryLoads(fields.map((field) => load[field]).join(" ")).includes(load),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("filters narrow the results and each other's options", () => {
  const filters = { type: "pistol", maker: "Speer" };
  const caliberOptions = listFilterOptions("caliber", filters);
  for (const { value, loadCount } of caliberOptions) {
    expect(searchFactoryLoads("gold dot", { ...filters, caliber: value })).toHaveLength(loadCount);
  }
  expect(caliberOptions.reduce((total, { loadCount }) => total + loadCount, 0)).toBe(17);
  expect(listFilterOptions("type", { type: "shotgun" })).toEqual([
    { value: "rifle", loadCount: 2451 },
    { value: "pistol", loadCount: 162 },
    { value: "shotgun", loadCount: 24 },
  ]);
});
