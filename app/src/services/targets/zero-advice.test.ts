import { getLoggedGroup, getZeroAdvice } from ".";
import { createSampleTarget } from "./test-support/sample-target";

const getCenteredHitAdvice = ({ store, photo, addGroup }) =>
  getZeroAdvice(store, photo, getLoggedGroup(store, addGroup([[0, 0]]).id), "MOA");

test("there is no advice at the zero distance", () => {
  expect(getCenteredHitAdvice(createSampleTarget())).toBeNull();
});

test("a centred hit at 25 yd is dialled down for a 100 yd zero, ignoring a wind without direction", () => {
  const { correction } = getCenteredHitAdvice(
    createSampleTarget({ distanceYd: 25, weather: { windMph: 30, source: "manual" } }),
  );
  // Bore drop is about 0.16 in at 25 yd and 2.6 in at 100 yd: (1.5 + 2.6) / 4 - 1.5 - 0.16 = -0.63 in.
  expect(correction.expectedOffsetYIn).toBeCloseTo(-0.63, 1);
  expect(correction).toMatchObject({ clicksUp: -10, clicksRight: 0 });
});

test("names the missing solver input", () => {
  const target = createSampleTarget({ distanceYd: 25 });
  target.updateRow("guns", target.gun, { sightHeightIn: null });
  expect(getCenteredHitAdvice(target)).toMatchObject({ missingFields: [{ field: "sightHeightIn" }] });
});
