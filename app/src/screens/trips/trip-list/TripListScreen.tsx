import type { Row } from "@cloverleaf/core/schema";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Artwork, Banner, CardList, MIN_SEARCHABLE_ITEM_COUNT, ProgressBar, Screen } from "../../../components";
import {
  useAccountValue,
  useAppNavigation,
  useLogbookQuery,
  useRow,
  useRows,
  useSession,
  useUnits,
} from "../../../hooks";
import { ACTIVE_STRING_ID, listTripsNewestFirst } from "../../../services/trips";
import { UnassignedShotsLink } from "../../recording/unassigned-shots/UnassignedShotsLink";
import { describeTrip } from "../trip-text";
import { filterTrips, getTripSearchText, type TripFilters } from "./trip-filters";
import { TripFilterSection } from "./TripFilterSection";

const LOADING_MESSAGE = { title: "Loading...", message: "Asking your server for your trips." };
const NOT_LOADED_MESSAGE = {
  title: "Not loaded yet",
  message: "Your trips appear once the app can sync. You can log a new one meanwhile.",
};

export const TripListScreen = (): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const { syncEngine } = useSession();
  const pullProgress = useStore(syncEngine.status, (status) => status.pullProgress);
  const firstSyncMessage = useStore(syncEngine.status, ({ lastSyncedAt, failure }) =>
    lastSyncedAt !== null ? null : failure ? NOT_LOADED_MESSAGE : LOADING_MESSAGE,
  );
  const [activeStringId] = useAccountValue(ACTIVE_STRING_ID);
  const activeString = useRow("shotStrings", activeStringId);
  const [filters, setFilters] = useState<TripFilters>({});
  const tripCount = useRows("trips").length;
  const listProps = useLogbookQuery(
    (logbook) => ({
      items: filterTrips(logbook, listTripsNewestFirst(logbook), filters),
      describeItem: (trip: Row<"trips">) => describeTrip(logbook, trip, units),
      getSearchText: (trip: Row<"trips">) => getTripSearchText(logbook, trip, units),
    }),
    [filters, units],
  );

  const header = (
    <View className="gap-2 px-4 pt-1">
      {pullProgress && (
        <ProgressBar
          label="Loading your logbook"
          fraction={pullProgress.receivedRowCount / pullProgress.totalRowCount}
        />
      )}
      <UnassignedShotsLink />
      {activeString?.state === "recording" && (
        <Banner
          message="A string is recording."
          action={{
            label: "Resume string",
            onPress: () => navigation.navigate("LiveString", { stringId: activeString.id }),
          }}
        />
      )}
      {(tripCount >= MIN_SEARCHABLE_ITEM_COUNT || listProps.items.length < tripCount) && (
        <TripFilterSection filters={filters} onChange={setFilters} />
      )}
    </View>
  );
  const noMatches = {
    title: "No results",
    message: "No trip matches these filters.",
    action: { label: "Clear filters", onPress: () => setFilters({}) },
  };
  const noTrips = firstSyncMessage ?? {
    title: "No trips yet",
    message: "Log a day at the range. You can add your gun and ammo as you go.",
    artwork: <Artwork name="range" size="large" />,
  };

  return (
    <Screen title="Trips" isScrollable={false}>
      <CardList
        {...listProps}
        onPressItem={(trip) => navigation.navigate("TripDetail", { tripId: trip.id })}
        searchLabel="Search trips"
        header={header}
        empty={tripCount > 0 ? noMatches : noTrips}
        secondaryAction={{ label: "Statistics", onPress: () => navigation.navigate("Statistics") }}
        addAction={{ label: "New Trip", onPress: () => navigation.navigate("TripEditor", {}) }}
      />
    </Screen>
  );
};
