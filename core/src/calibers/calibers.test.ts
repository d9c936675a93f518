import { CALIBERS, estimateBulletDiameterIn, findCaliber, suggestCalibers } from ".";

test("every caliber is found by its own name", () => {
  expect(CALIBERS.filter((caliber) => findCaliber(caliber.name) !== caliber)).toEqual([]);
});

test.each([
  ["6,5 cm", "6.5 Creedmoor"],
  ["9MM +P", "9mm Luger"],
  ["0.308", ".308 Winchester"],
  ["9x18 Makarov", undefined],
  ["", undefined],
])("findCaliber(%j) is %j", (text, expected) => {
  expect(findCaliber(text)?.name).toBe(expected);
});

test.each([
  ["", ".308 Winchester"],
  ["6.5", "6.5 Creedmoor"],
  ["creed", "6.5 Creedmoor"],
  ["9m", "9mm Luger"],
  ["30-0", ".30-06 Springfield"],
  ["12 g", "12 Gauge"],
])("the first suggestions for %j include %j", (text, expected) => {
  expect(suggestCalibers(text, 2).map(({ name }) => name)).toContain(expected);
});

test.each([
  [".308 Win", 0.308],
  ["38 special", 0.357],
  ["Tikka T3x 6.5 CM", 0.264],
  ["AR-10 .308", 0.308],
  [".223 Wylde", 0.224],
  ["6 Dasher", 0.243],
  ["300 Norma Mag", 0.308],
  ["5.7x28", 0.224],
  [".177", 0.177],
  ["4,5 mm", 0.177],
  ["28 gauge", null],
  ["16/70", null],
  ["Glock 45", null],
  ["wildcat", null],
])("estimateBulletDiameterIn(%j) is %j", (text, expected) => {
  expect(estimateBulletDiameterIn(text)).toBe(expected);
});
