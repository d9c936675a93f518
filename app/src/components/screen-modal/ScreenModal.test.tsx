import { act, screen } from "@testing-library/react-native";
import { Modal, Platform, TextInput } from "react-native";
import { renderScreen } from "../../test-support/render-screen";
import { ScreenModal } from "./ScreenModal";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["inside", Platform.OS === "android" ? ["blur", "focus"] : []],
  ["under", []],
])("a focused input %s a shown modal receives %p", (position, expectedCalls) => {
  const calls = [];
  const input = { blur: () => calls.push("blur"), focus: () => calls.push("focus") };
  const getFocusedInput = jest.spyOn(TextInput.State, "currentlyFocusedInput");
  getFocusedInput.mockReturnValue(position === "under" ? input : null);
  renderScreen(<ScreenModal label="Picker" onClose={jest.fn()} />);
  getFocusedInput.mockReturnValue(input);
  screen.UNSAFE_getByType(Modal).props.onShow();
  expect(calls).toEqual([]);
  act(() => jest.advanceTimersByTime(150));
  expect(calls).toEqual(expectedCalls);
});
