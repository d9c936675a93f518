import { createFakeBluetooth } from "../../../../../dev/src/bluetooth";
import { createInMemoryKeyValueStorage } from "../../store/in-memory-storage";
import { createChronograph } from "..";

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Returns a `Chronograph` over simulated devices, and the shots that it has emitted. Requires fake timers. */
export const createChronographFixture = (
  bluetooth = createFakeBluetooth(),
  storage = createInMemoryKeyValueStorage(),
) => {
  const chronograph = createChronograph(bluetooth.transport, storage);
  const shots = [];
  const onShot = jest.fn((velocityFps, details) => shots.push({ velocityFps, ...details }));
  chronograph.onShot(onShot);
  return {
    ...bluetooth,
    chronograph,
    storage,
    shots,
    onShot,
    getConnectionState: () => chronograph.state.getState().connectionState,
    listVelocities: () =>
      shots
        .toSorted((first, second) => first.firedAt - second.firedAt)
        .map(({ velocityFps }) => velocityFps && Math.round(velocityFps)),
    pairModel: async (model, durationMs = 1000) => {
      chronograph.pairDevice({ deviceId: model, model, name: model });
      await advanceTime(durationMs);
    },
    fireShots: async (...velocitiesFps) => {
      bluetooth.controls.startFiring(1000, velocitiesFps);
      await advanceTime(velocitiesFps.length * 1000);
    },
    restartApp: () => {
      chronograph.disconnectDevice();
      return createChronographFixture(bluetooth, storage);
    },
  };
};
