// MMKV switches to its in-memory implementation under Jest, but still imports the native module loader.
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// jest-expo has no mock of the light sensor, which this package loads on Android.
jest.mock("expo-sensors", () => ({
  Barometer: { isAvailableAsync: jest.fn(async () => false), addListener: jest.fn() },
  Pedometer: { requestPermissionsAsync: jest.fn() },
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
