import { act, screen } from "@testing-library/react-native";
import { BackHandler, Modal } from "react-native";
import { showDialog, showToast } from "../../hooks";
import { pressButton, renderScreen } from "../../test-support/render-screen";
import { AppText } from "../app-text/AppText";
import { ErrorBoundary } from "../error-boundary/ErrorBoundary";
import { ScreenModal } from "../screen-modal/ScreenModal";
import { Screen } from "../screen/Screen";

const pressModalBack = () => act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

test("a dialog hides the screen, and a second one cancels the first", async () => {
  renderScreen(<AppText>Content</AppText>);
  const answers = [];
  act(() => ["A?", "B?"].forEach((title) => answers.push(showDialog({ title, confirmLabel: "Yes" }))));
  expect(screen.queryByText("Content")).toBeNull();
  await pressButton("Yes");
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.getByText("Content")).toBeOnTheScreen();
});

test("a toast with an action stays for ten seconds", () => {
  renderScreen(<Screen title="List" hasSyncBadge={false} />);
  act(() => showToast("Deleted", { label: "Undo", onPress: jest.fn() }));
  act(() => jest.advanceTimersByTime(9_999));
  expect(screen.getByText("Deleted")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText("Deleted")).toBeNull();
});

test.each([
  [false, 1],
  [true, 0],
])("in a modal, a toast action with isNavigation %p has %i buttons", (isNavigation, expectedCount) => {
  renderScreen(
    <ScreenModal label="Picker" onClose={jest.fn()}>
      <Screen title="Picker" />
    </ScreenModal>,
  );
  act(() => showToast("Conflict", { label: "Review", onPress: jest.fn(), isNavigation }));
  expect(screen.queryAllByText("Review", { includeHiddenElements: true })).toHaveLength(expectedCount);
});

test("in a modal, the back button acts on the lock, then on a dialog, then on the modal", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  const onClose = jest.fn();
  const { lockState } = renderScreen(<ScreenModal label="Picker" onClose={onClose} />);
  let answer;
  act(() => {
    answer = showDialog({ title: "Sure?", confirmLabel: "Yes" });
    lockState.setState("locked");
  });
  await pressModalBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
  act(() => lockState.setState("open"));
  await pressModalBack();
  expect(await answer).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
  await pressModalBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("the error boundary shows the error and renders its children again on request", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  let isFailing = true;
  const Content = () => {
    if (isFailing) throw new RangeError("Broken row");
    return <AppText>Recovered</AppText>;
  };
  renderScreen(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(screen.getByText(/RangeError: Broken row/)).toBeOnTheScreen();
  isFailing = false;
  await pressButton("Try again");
  expect(screen.getByText("Recovered")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("text separates the font's ligatures, except where it can be copied", () => {
  renderScreen(
    <>
      <AppText>Rifle</AppText>
      <AppText selectable>fired</AppText>
    </>,
  );
  expect(screen.getByText("Rif\u200cle")).toBeOnTheScreen();
  expect(screen.getByText("fired")).toBeOnTheScreen();
});
