import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createBleTransport } from "./ble-transport";

jest.mock("react-native", () => ({
  Platform: {},
  PermissionsAndroid: { requestMultiple: jest.fn(), check: jest.fn() },
}));
jest.mock("react-native-ble-plx", () => ({
  BleManager: jest.fn(),
  ScanMode: { LowLatency: 2 },
  State: new Proxy({}, { get: (_target, name) => name }),
}));

let manager;
beforeEach(() => {
  jest.resetAllMocks();
  const createAsyncMock = () => jest.fn().mockResolvedValue({});
  manager = {
    onStateChange: jest.fn(() => ({ remove: jest.fn() })),
    onDeviceDisconnected: jest.fn(() => ({ remove: jest.fn() })),
    monitorCharacteristicForDevice: jest.fn(),
    startDeviceScan: createAsyncMock(),
    stopDeviceScan: createAsyncMock(),
    connectToDevice: createAsyncMock(),
    requestMTUForDevice: createAsyncMock(),
    cancelDeviceConnection: createAsyncMock(),
    discoverAllServicesAndCharacteristicsForDevice: createAsyncMock(),
  };
  BleManager.mockImplementation(() => manager);
});

test.each([
  [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
])("a scan on Android API %i requests %j, and a refusal creates no manager", async (Version, expectedPermissions) => {
  Object.assign(Platform, { OS: "android", Version });
  const availability = await createBleTransport().checkAvailability({ shouldPrompt: true, isForScan: true });
  expect(availability).toBe("permission-denied");
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  [30, "ready"],
  [31, "permission-denied"],
])("without permissions, a connection on Android API %i is %s", async (Version, expectedAvailability) => {
  Object.assign(Platform, { OS: "android", Version });
  manager.onStateChange.mockImplementation((listener) => {
    setImmediate(listener, "PoweredOn");
    return { remove: jest.fn() };
  });
  expect(await createBleTransport().checkAvailability({ shouldPrompt: false })).toBe(expectedAvailability);
});

test("iOS waits for the answer to the system prompt", async () => {
  Object.assign(Platform, { OS: "ios" });
  const availability = createBleTransport().checkAvailability({ shouldPrompt: true });
  ["Unknown", "Unauthorized"].forEach(manager.onStateChange.mock.lastCall[0]);
  expect(await availability).toBe("permission-denied");
});

test("overlapping scans share one native scan", () => {
  const transport = createBleTransport();
  const listener = jest.fn();
  const [stopFirstScan, stopSecondScan] = [transport.startScan(listener), transport.startScan(listener)];
  stopFirstScan();
  manager.startDeviceScan.mock.lastCall[2](null, { id: "A", localName: null, name: "RB BLIPR", serviceUUIDs: ["FF"] });
  stopSecondScan();
  expect(listener.mock.calls).toEqual([[{ deviceId: "A", name: "RB BLIPR", serviceUuids: ["ff"] }]]);
  expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test("a monitor error and the disconnection that follows report one loss", async () => {
  const [onValue, onConnectionLost] = [jest.fn(), jest.fn()];
  const connection = await createBleTransport().connectDevice("A", onConnectionLost);
  connection.subscribeToValues({ serviceUuid: "01", uuid: "02" }, onValue);
  const notifyMonitor = manager.monitorCharacteristicForDevice.mock.lastCall[3];
  notifyMonitor(null, { value: "gBwi" });
  notifyMonitor(new Error("device disconnected"), null);
  manager.onDeviceDisconnected.mock.lastCall[1]();
  await new Promise(setImmediate);
  expect(onValue.mock.calls).toEqual([[Uint8Array.of(0x80, 0x1c, 0x22)]]);
  expect(onConnectionLost).toHaveBeenCalledTimes(1);
});

test("a scan reports both names of a device", () => {
  const listener = jest.fn();
  createBleTransport().startScan(listener);
  manager.startDeviceScan.mock.lastCall[2](null, { id: "A", localName: "Athlon", name: "AthlonVPR1_7" });
  expect(listener.mock.calls.map(([{ name }]) => name)).toEqual(["Athlon", "AthlonVPR1_7"]);
});

test("a refused MTU request keeps the connection", async () => {
  manager.requestMTUForDevice.mockRejectedValue(new Error("MTU change failed"));
  await createBleTransport().connectDevice("A", jest.fn());
  expect(manager.connectToDevice.mock.lastCall[1]).not.toHaveProperty("requestMTU");
  expect(manager.requestMTUForDevice).toHaveBeenCalledWith("A", 185);
  expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
});
