import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Modal } from "react-native";
import { createStore } from "zustand";
import { Screen } from "../components/screen/Screen";
import { WindowRoot } from "../components/window-root/WindowRoot";
import { closeDialog, dismissToast, RuntimeContext, SessionContext } from "../hooks";
import { createInMemoryKeyValueStorage } from "../services/store";
import { createTestReplica } from "../services/store/test-support";

// FlashList draws no card until it has measured its viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const Stack = createNativeStackNavigator();

/** Renders `element` as a screen above one titled "Home", on the real store of `replica`. It enables fake timers. */
export const renderScreen = (element: ReactElement, replica = createTestReplica()) => {
  jest.useFakeTimers();
  dismissToast();
  closeDialog(false);
  const lockState = createStore(() => "open");
  render(
    <RuntimeContext value={{ deviceStorage: createInMemoryKeyValueStorage(), appLock: { state: lockState } }}>
      <SessionContext value={replica}>
        <WindowRoot>
          <NavigationContainer initialState={{ routes: [{ name: "Home" }, { name: "Subject" }] }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Home">{() => <Screen title="Home" hasSyncBadge={false} />}</Stack.Screen>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </WindowRoot>
      </SessionContext>
    </RuntimeContext>,
  );
  return { ...replica, lockState };
};

/** A modal is a window of its own on a phone, but here it is a descendant of the hidden window under it. */
const findInTopModal = (label: string) => {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal && within(modal).getByLabelText(label, { includeHiddenElements: true });
};

export const pressButton = (name: string) => {
  const button = findInTopModal(name) ?? screen.getByRole("button", { name });
  return act(async () => void fireEvent.press(button));
};

export const fillField = (label: string, text: string) => {
  const input = findInTopModal(label) ?? screen.getByLabelText(label);
  return act(async () => fireEvent.changeText(input, text));
};
