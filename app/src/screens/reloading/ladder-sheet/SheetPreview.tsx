import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText, StoredPhoto } from "../../../components";
import { useChildRows } from "../../../hooks";

const MAX_WINDOW_HEIGHT_RATIO = 0.5;

type Props = { photo: Row<"targetPhotos">; captions: readonly { groupId: string; text: string }[] };

/** The photo with a caption above each group. */
export const SheetPreview = ({ photo, captions }: Props): ReactNode => {
  const impacts = useChildRows("impacts", photo.id);
  const aspectRatio = photo.widthPx / photo.heightPx;
  const maxHeightPx = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  return (
    <View
      className="w-full self-center border-2 border-foreground"
      style={{ aspectRatio, maxWidth: maxHeightPx * aspectRatio }}
    >
      <StoredPhoto fileRef={photo.fileRef} label="Target sheet" />
      {captions.map(({ groupId, text }) => {
        const holes = impacts.filter((impact) => impact.groupId === groupId);
        const centerX = holes.reduce((sum, { x }) => sum + (x ?? 0), 0) / holes.length;
        const topY = Math.max(Math.min(...holes.map(({ y }) => y ?? 1)), 0.08);
        return (
          <View
            key={groupId}
            className="absolute -ml-16 mb-2 w-32 items-center"
            style={{ left: `${100 * centerX}%`, bottom: `${100 * (1 - topY)}%` }}
          >
            <AppText size="help" className="bg-background px-1">
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};
