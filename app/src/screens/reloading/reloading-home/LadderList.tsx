import type { ReactNode } from "react";
import { Artwork, CardList } from "../../../components";
import { useAppNavigation, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { describeLadder } from "../reloading-text";

export const LadderList = (): ReactNode => {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const units = useUnits();
  const ladderTests = useLogbookQuery(
    (logbook) => [...logbook.listRows("ladderTests")].sort((first, second) => second.updatedAt - first.updatedAt),
    [],
  );
  return (
    <CardList
      items={ladderTests}
      describeItem={(ladderTest) => describeLadder(store, ladderTest, units)}
      onPressItem={({ id }) => navigation.navigate("LadderDetail", { ladderTestId: id })}
      searchLabel="Search ladder tests"
      empty={{
        title: "No ladder tests yet",
        message: "List your charges at the bench. At the range, one tap starts each string.",
        artwork: <Artwork name="ladder" size="large" />,
      }}
      addAction={{ label: "Add ladder test", onPress: () => navigation.navigate("LadderEditor", {}) }}
    />
  );
};
