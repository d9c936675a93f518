import { pickChangedValues } from "./changed-values";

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
