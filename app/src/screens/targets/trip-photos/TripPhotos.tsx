import { formatCount, type UnitFormatter } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, Section, StoredPhoto } from "../../../components";
import { useAppNavigation, useLogbookQuery, useUnits } from "../../../hooks";
import {
  formatClickCorrection,
  formatGroupOffset,
  formatGroupSize,
  listPhotoGroups,
  listTripPhotos,
  type LoggedGroup,
} from "../../../services/targets";

const MAX_LINE_COUNT = 8;
/** Characters of body text that fit a card on a 360 px screen. */
const MAX_BODY_LINE_LENGTH = 18;

const describeGroups = (groups: readonly LoggedGroup[], units: UnitFormatter): string[] => {
  const formatResult = (group: LoggedGroup): string =>
    group.sizeIn === null ? (formatGroupOffset(group, units) ?? "No aim point") : formatGroupSize(group, units);
  const [firstGroup] = groups;
  if (!firstGroup) return ["Not measured"];
  if (groups.length === 1)
    return [formatResult(firstGroup), formatClickCorrection(firstGroup) ?? formatCount(firstGroup.holeCount, "shot")];
  const lines = groups.map((group, index) => `${index + 1}: ${formatResult(group)}`);
  return lines.length <= MAX_LINE_COUNT
    ? lines
    : [...lines.slice(0, MAX_LINE_COUNT - 1), `and ${lines.length - MAX_LINE_COUNT + 1} more`];
};

const preventBreakInAngle = (line: string): string => line.replace(/ (?=MOA|MIL)/, "\u00a0");

type Props = { tripId: string };

export const TripPhotos = ({ tripId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const cards = useLogbookQuery(
    (logbook) =>
      listTripPhotos(logbook, tripId).map((photo) => ({
        photo,
        lines: describeGroups(listPhotoGroups(logbook, photo.id), units),
      })),
    [tripId, units],
  );
  return (
    <Section title="Targets">
      {cards.length === 0 ? (
        <AppText tone="secondary">No photos yet. Add one to measure groups and get scope clicks.</AppText>
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {cards.map(({ photo, lines }, index) => (
            <View key={photo.id} className="w-1/2 p-1">
              <Pressable
                role="button"
                aria-label={`Target ${index + 1}: ${lines.join(", ")}`}
                onPress={() => navigation.navigate("TargetAnalysis", { photoId: photo.id })}
                className="grow border-2 border-foreground active:opacity-60"
              >
                <View className="aspect-square w-full">
                  <StoredPhoto fileRef={photo.fileRef} label={`Photo of target ${index + 1}`} />
                </View>
                <View className="p-1">
                  {lines.map((line) => (
                    <AppText key={line} size={line.length > MAX_BODY_LINE_LENGTH ? "help" : "body"}>
                      {preventBreakInAngle(line)}
                    </AppText>
                  ))}
                </View>
              </Pressable>
            </View>
          ))}
        </View>
      )}
    </Section>
  );
};
