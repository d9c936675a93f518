import { screen, waitForElementToBeRemoved } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { fillField, pressButton, renderScreen } from "../../test-support/render-screen";
import { CardList } from "./CardList";

const NAMES = ["Anschütz", "Bergara", "Blaser", "Glock", "Sako", "Sauer", "Tikka"];

const renderList = (names) => {
  const handlers = { onPressItem: jest.fn(), onAdd: jest.fn() };
  renderScreen(
    <CardList
      items={names.map((id) => ({ id }))}
      describeItem={({ id }) => ({ title: id })}
      onPressItem={handlers.onPressItem}
      searchLabel="Search guns"
      empty={{ title: "No guns yet", message: "Add one." }}
      addAction={{ label: "Add gun", onPress: handlers.onAdd }}
    />,
  );
  return handlers;
};

test("an empty list offers its add action and no search", async () => {
  const { onAdd } = renderList([]);
  expect(screen.getByText("No guns yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Search guns")).toBeNull();
  await pressButton("Add gun");
  expect(onAdd).toHaveBeenCalledTimes(1);
});

test("a search narrows the cards, and tells no results from an empty list", async () => {
  const { onPressItem } = renderList(NAMES);
  await fillField("Search guns", "anschutz");
  await waitForElementToBeRemoved(() => screen.queryByText("Bergara"));
  await pressButton("Anschütz");
  expect(onPressItem).toHaveBeenCalledWith({ id: "Anschütz" });
  await fillField("Search guns", "mauser");
  expect(await screen.findByText("No results")).toBeOnTheScreen();
  await pressButton("Clear search");
  expect(await screen.findByText("Bergara")).toBeOnTheScreen();
});

test.each([0, 3])("a list of %i cards can scroll clear of the keyboard", (cardCount) => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  renderList(NAMES.slice(0, cardCount));
  expect(screen.getByTestId("keyboard-spacer")).toHaveStyle({ height: 300 });
});
