import path from "node:path";
import { parseTrainingOptions, SHIPPED_WEIGHTS_PATH } from "./training-options";

test("a full run replaces the shipped weights, and a scaled run writes the given file", () => {
  expect(parseTrainingOptions(["."])).toEqual({ dataDirectory: ".", outputPath: SHIPPED_WEIGHTS_PATH, scale: 1 });
  expect(parseTrainingOptions([".", "weights.json", "--scale", "0.01"])).toMatchObject({
    outputPath: "weights.json",
    scale: 0.01,
  });
});

test.each([
  [[".", "--scale", "0.5"], /requires an OUTPUT_FILE/],
  [[".", path.resolve(SHIPPED_WEIGHTS_PATH), "--scale", "0.5"], /requires an OUTPUT_FILE/],
  [[".", "weights.json", "--scale", "0"], /greater than 0/],
  [[".", "--scale", "0,5"], /greater than 0/],
  [[".", "missing/weights.json"], /directory of OUTPUT_FILE/],
  [[], /DATA_DIRECTORY/],
])("refuses %j", (args, expectedMessage) => {
  expect(() => parseTrainingOptions(args)).toThrow(expectedMessage);
});
