import { shotStringSchema, tripSchema } from "@cloverleaf/core/schema";
import { pickChangedValues } from "./changed-values";
import { findFieldSchema, getFieldRules } from "./field-rules";

test("reads a field's rules from the row schema", () => {
  expect(getFieldRules(findFieldSchema(tripSchema, "date"))).toEqual({ isRequired: true });
  expect(getFieldRules(findFieldSchema(tripSchema, "weather.tempF"))).toEqual({
    isRequired: false,
    minimum: -60,
    maximum: 140,
    isInteger: false,
  });
  expect(getFieldRules(findFieldSchema(shotStringSchema, "unmeasuredRoundCount"))).toEqual({
    isRequired: false,
    minimum: 0,
    maximum: 100_000,
    isInteger: true,
  });
  expect(() => findFieldSchema(tripSchema, "weather.rain")).toThrow('"weather.rain"');
});

test("treats null, undefined and a blank object as unchanged", () => {
  expect(pickChangedValues({ name: "A", notes: null, weather: { tempF: undefined } }, { name: "A" })).toEqual({});
});

test("reports cleared values and invalid numbers, and keeps unknown nested fields", () => {
  const initialValues = { notes: "x", distanceYd: null, weather: { tempF: 50, dewPointF: 40 } };
  expect(pickChangedValues({ notes: null, distanceYd: NaN, weather: { tempF: 0 } }, initialValues)).toEqual({
    notes: null,
    distanceYd: NaN,
    weather: { tempF: 0, dewPointF: 40 },
  });
});
