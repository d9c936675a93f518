import { findSightChoice, getSightId } from "./sight-choices";

const openSights = { gun: { id: "rifle" } };
const scope = { ...openSights, optic: { id: "scope" } };

test("a choice for open sights does not pass to a new optic", () => {
  const choices = { [getSightId(openSights)]: "MOA" };
  expect([openSights, scope].map((sight) => findSightChoice(choices, sight))).toEqual(["MOA", undefined]);
});

test("a choice stored under the gun's id applies until one is made for the sight", () => {
  expect(findSightChoice({ rifle: "MOA" }, scope)).toBe("MOA");
  expect(findSightChoice({ rifle: "MOA", [getSightId(scope)]: "MIL" }, scope)).toBe("MIL");
});
