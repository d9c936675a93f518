import { APP_MARKER } from "@cloverleaf/core/schema";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { registerRootComponent } from "expo";
import { getRandomValues } from "expo-crypto";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { hide as hideSplashScreen } from "expo-splash-screen";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => ({ getRandomValues: jest.fn(require("node:crypto").randomFillSync) }));
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});
jest.mock("expo-splash-screen");
// The sync engine's timers would otherwise outlive the test.
jest.useFakeTimers();

const RESPONSES = {
  "/health": { app: APP_MARKER, protocolVersion: 1, isDemo: false },
  "/auth/login": { token: "token", user: { id: "user-1", email: "member@example.org", isGuest: false } },
  "/sync": { rows: [], cursor: "0", hasMore: false },
};
axios.defaults.adapter = async (config) => ({ config, status: 200, headers: {}, data: RESPONSES[config.url] });

// Hermes has no `crypto`. The entry loads outside the test, since a cold transform can exceed a test's timeout.
delete globalThis.crypto;
require("./index");

test("the production entry signs in, opens every tab and keeps its session when mounted again", async () => {
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);
  fireEvent.changeText(await screen.findByLabelText("Server address"), "127.0.0.1:4000");
  fireEvent.changeText(screen.getByLabelText("Email"), "member@example.org");
  fireEvent.changeText(screen.getByLabelText("Password"), "password");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("No trips yet")).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
  expect(getRandomValues).toHaveBeenCalled();
  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), "token", expect.anything());

  for (const tab of screen.getAllByRole("tab")) {
    await act(async () => fireEvent.press(tab));
    expect(tab).toBeSelected();
  }

  screen.unmount();
  getItemAsync.mockClear();
  render(<RootComponent />);
  expect(await screen.findByText("No trips yet")).toBeOnTheScreen();
  expect(getItemAsync).not.toHaveBeenCalledWith("session-token", expect.anything());
});
