import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Artwork, StoredPhoto } from "../../../components";
import { useLogbookQuery } from "../../../hooks";
import { listGunPhotos } from "../../../services/upkeep";

export const GunThumbnail = ({ gun }: { gun: Row<"guns"> }): ReactNode => {
  const photo = useLogbookQuery((logbook) => listGunPhotos(logbook, gun.id)[0], [gun.id]);
  const artwork = <Artwork name={gun.type} />;
  return photo ? (
    <View className="h-[54px] w-[72px]">
      <StoredPhoto fileRef={photo.fileRef} label={`Photo of ${gun.name}`} fallback={artwork} />
    </View>
  ) : (
    artwork
  );
};
