import { formatDate } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MissingRecordScreen, RecordHeading, RowDangerZone, Screen, StoredPhoto } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";

export const GunPhotoScreen = ({ route, navigation }: ScreenProps<"GunPhoto">): ReactNode => {
  const photo = useRow("gunPhotos", route.params.photoId);
  const gun = useRow("guns", photo?.gunId);
  if (!photo || !gun) return <MissingRecordScreen noun="photo" />;
  return (
    <Screen title="Photo">
      <RecordHeading title={gun.name} subtitle={`Added ${formatDate(photo.takenAt)}`} />
      <View className="-mx-4" style={{ aspectRatio: photo.widthPx / photo.heightPx }}>
        <StoredPhoto fileRef={photo.fileRef} label={`Photo of ${gun.name}`} contentFit="contain" />
      </View>
      <RowDangerZone table="gunPhotos" row={photo} noun="photo" onDeleted={navigation.goBack} />
    </Screen>
  );
};
