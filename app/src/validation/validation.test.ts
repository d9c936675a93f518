import { shotStringSchema, tripSchema } from "@cloverleaf/core/schema";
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
