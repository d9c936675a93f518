import type { ReactNode } from "react";
import { MissingRecordScreen, Screen, StoredPhoto } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";

export const TargetAnalysisScreen = ({ route }: ScreenProps<"TargetAnalysis">): ReactNode => {
  const photo = useRow("targetPhotos", route.params.photoId);
  if (!photo) return <MissingRecordScreen noun="photo" />;
  return (
    <Screen title="Target" isScrollable={false}>
      <StoredPhoto fileRef={photo.fileRef} label="Target photo" contentFit="contain" />
    </Screen>
  );
};
