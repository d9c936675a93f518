import { createAppLock, LOCK_DELAY_MS, LOCK_PREFERENCE } from ".";
import { createInMemoryKeyValueStorage } from "../store";
import { openStoredValue } from "../stored-value";

jest.useFakeTimers();

const launchApp = async (overrides = {}) => {
  const phone = { isAvailable: true, isAccepting: false, isMember: true, isEnabled: undefined, ...overrides };
  const deviceStorage = createInMemoryKeyValueStorage();
  if (phone.isEnabled === false) openStoredValue(deviceStorage, LOCK_PREFERENCE).setValue(false);
  const onStateChange = jest.fn();
  const lock = await createAppLock({
    deviceStorage,
    lifecycle: { onStateChange },
    biometrics: { isAvailable: async () => phone.isAvailable, authenticateUser: async () => phone.isAccepting },
    isMemberSignedIn: () => phone.isMember,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { phone, lock, emitState: onStateChange.mock.calls[0][0] };
};

test("locks a member at launch until authentication succeeds", async () => {
  const { phone, lock, emitState } = await launchApp();
  emitState("inactive");
  emitState("active");
  expect(lock.state.getState()).toBe("locked");
  phone.isAccepting = true;
  await lock.unlockApp();
  expect(lock.state.getState()).toBe("open");
});

test.each([{ isAvailable: false }, { isMember: false }, { isEnabled: false }])(
  "stays open with %p",
  async (overrides) => {
    expect((await launchApp(overrides)).lock.state.getState()).toBe("open");
  },
);

test.each([
  [LOCK_DELAY_MS - 1, "open"],
  [LOCK_DELAY_MS, "locked"],
  [-1000, "locked"],
])("after %i ms in the background it is %s", async (elapsedMs, expectedState) => {
  const { phone, lock, emitState } = await launchApp({ isAccepting: true });
  phone.isAccepting = false;
  emitState("background");
  expect(lock.state.getState()).toBe("covered");
  jest.setSystemTime(Date.now() + elapsedMs);
  emitState("active");
  await jest.advanceTimersByTimeAsync(0);
  expect(lock.state.getState()).toBe(expectedState);
});
