import { resolveTrajectoryInputs, solveAtRange } from ".";

const gun = { sightHeightIn: 1.5, zeroYd: 100, twistInPerTurn: 10 };
const ammo = { type: "rifle", bc: 0.243, bcModel: "G7", velocityFps: 2600, bulletGr: 175, bulletDiameterIn: 0.308 };

test.each([
  [null, 2600, "published"],
  [{ measuredVelocityFps: 2580, trueVelocityFps: null }, 2580, "measured"],
  [{ measuredVelocityFps: 2580, trueVelocityFps: 2560 }, 2560, "trued"],
])("selects the velocity of profile %j", (loadProfile, muzzleVelocityFps, velocitySource) => {
  expect(resolveTrajectoryInputs({ gun, ammo, loadProfile })).toMatchObject({
    inputs: { muzzleVelocityFps },
    velocitySource,
  });
});

test("lists the required fields that no row supplies", () => {
  expect(
    resolveTrajectoryInputs({ gun: {}, ammo: { ...ammo, bc: null, velocityFps: null }, loadProfile: { zeroYd: 200 } }),
  ).toEqual({
    isComplete: false,
    missingFields: [
      { table: "guns", field: "sightHeightIn" },
      { table: "ammo", field: "bc" },
      { table: "ammo", field: "velocityFps" },
    ],
  });
});

test("estimates the length of a rifle bullet unless one is stored", () => {
  expect(resolveTrajectoryInputs({ gun, ammo })).toMatchObject({
    inputs: { bulletLengthIn: expect.closeTo(1.323, 3) },
    isBulletLengthEstimated: true,
    isTwistDirAssumed: true,
    missingSpinFields: [],
  });
  expect(resolveTrajectoryInputs({ gun, ammo: { ...ammo, bulletLengthIn: 1.24 } })).toMatchObject({
    inputs: { bulletLengthIn: 1.24 },
    isBulletLengthEstimated: false,
  });
});

test.each(["pistol", "shotgun"])("gives %s ammo no spin drift without a length", (type) => {
  const { inputs, missingSpinFields } = resolveTrajectoryInputs({ gun, ammo: { ...ammo, type } });
  expect(missingSpinFields).toEqual([{ table: "ammo", field: "bulletLengthIn" }]);
  expect(solveAtRange(inputs, 200).spinDriftIn).toBe(0);
});

test("keeps a stored 0 and lists the weather defaults", () => {
  expect(resolveTrajectoryInputs({ gun, ammo, weather: { tempF: 0, windMph: 5 } })).toMatchObject({
    inputs: { tempF: 0, pressureInHg: 29.92, windDirDeg: 90 },
    assumedWeatherFields: ["pressureInHg", "humidityPct", "windDirDeg"],
  });
});

test("prefers the profile's zero and completes its weather from the current air", () => {
  const loadProfile = { zeroYd: 200, zeroOffsetYIn: 1, zeroWeather: { tempF: 20 } };
  expect(resolveTrajectoryInputs({ gun, ammo, loadProfile, weather: { pressureInHg: 24 } }).inputs).toMatchObject({
    zeroYd: 200,
    zeroOffsetYIn: 1,
    zeroAtmosphere: { tempF: 20, pressureInHg: 24 },
  });
});
