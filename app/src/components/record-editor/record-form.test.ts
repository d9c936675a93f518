import { sortByName } from "./record-form";

test("sorts names naturally, and compares an unchanged list only once", () => {
  const readName = jest.fn((name) => name);
  const records = ["mag 10", "Mag 2", "Élan"].map((name) => ({
    get name() {
      return readName(name);
    },
  }));
  expect(sortByName(records).map(({ name }) => name)).toEqual(["Élan", "Mag 2", "mag 10"]);
  readName.mockClear();
  expect(sortByName(records)).toHaveLength(3);
  expect(readName).not.toHaveBeenCalled();
});
