import { createSampleTarget } from "../../../services/targets/test-support/sample-target";
import { createSetupDraft } from "./setup-draft";

test.each([
  [100, true],
  [200, false],
])("a setup at %d yd inherits the scale of a sheet at 100 yd: %s", (distanceYd, isInherited) => {
  const { store, photo, addGroup, addString } = createSampleTarget();
  addGroup([], { stringId: addString({ distanceYd: 100 }).id });
  const previousSheet = { photoId: photo.id, region: { x: 0, y: 0, width: 1, height: 1 } };
  expect(createSetupDraft(store, addString({ distanceYd }), previousSheet)).toMatchObject({
    isInherited,
    lengthIn: 10,
  });
});
