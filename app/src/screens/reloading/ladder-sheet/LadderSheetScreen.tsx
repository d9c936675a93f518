import { formatCalendarDate, formatCount, getCalendarDate } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, CardList, Screen, StoredPhoto } from "../../../components";
import { useLogbookQuery, useSession, type ScreenProps } from "../../../hooks";
import { findOnlySheetId, listLinkablePhotos } from "../../../services/reloading";
import { SheetAssignmentForm } from "./SheetAssignmentForm";

export const LadderSheetScreen = ({ route, navigation }: ScreenProps<"LadderSheet">): ReactNode => {
  const { ladderTestId } = route.params;
  const { store } = useSession();
  const photos = useLogbookQuery((logbook) => listLinkablePhotos(logbook, ladderTestId), [ladderTestId]);
  const [photoId, setPhotoId] = useState(() => findOnlySheetId(store, ladderTestId));
  const openPhoto = photos.find(({ id }) => id === photoId);
  if (openPhoto) {
    return (
      <SheetAssignmentForm
        ladderTestId={ladderTestId}
        photo={openPhoto}
        onChangePhoto={() => setPhotoId(null)}
        onSaved={navigation.goBack}
      />
    );
  }

  return (
    <Screen title="Link groups" isScrollable={false}>
      <CardList
        items={photos}
        header={
          photos.length > 0 ? (
            <AppText tone="secondary" className="px-4 pt-3">
              Choose the sheet that holds this ladder's groups.
            </AppText>
          ) : undefined
        }
        describeItem={({ id, tripId, takenAt, fileRef }) => {
          const trip = store.getRow("trips", tripId);
          return {
            title: formatCalendarDate(trip?.date ?? getCalendarDate(takenAt)),
            metadata: [store.getRow("ranges", trip?.rangeId)?.name],
            quantity: formatCount(store.listChildRows("groups", id).length, "group"),
            artwork: (
              <View className="h-20 w-20">
                <StoredPhoto fileRef={fileRef} label="Target sheet" />
              </View>
            ),
          };
        }}
        onPressItem={({ id }) => setPhotoId(id)}
        searchLabel="Search sheets"
        empty={{
          title: "No measured targets",
          message: "Add a photo of the sheet to its trip and mark the groups, then come back.",
          action: { label: "Open trips", onPress: () => navigation.popTo("Home", { screen: "Trips" }) },
        }}
      />
    </Screen>
  );
};
