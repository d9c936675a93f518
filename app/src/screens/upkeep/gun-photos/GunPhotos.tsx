import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Artwork, StoredPhoto } from "../../../components";
import { useAppNavigation, useLogbookQuery } from "../../../hooks";
import { listGunPhotos } from "../../../services/upkeep";

/** Shows the first photo at full width above the others, or the gun's artwork without any. */
export const GunPhotos = ({ gun }: { gun: Row<"guns"> }): ReactNode => {
  const navigation = useAppNavigation();
  const photos = useLogbookQuery((logbook) => listGunPhotos(logbook, gun.id), [gun.id]);
  if (photos.length === 0) return <Artwork name={gun.type} size="large" />;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map(({ id, fileRef }, index) => (
        <View key={id} className={`p-1 ${index === 0 ? "w-full" : "w-1/4"}`}>
          <Pressable
            role="button"
            aria-label={`Photo ${index + 1}`}
            onPress={() => navigation.navigate("GunPhoto", { photoId: id })}
            className={`w-full border-2 border-foreground active:opacity-60 ${index === 0 ? "aspect-video" : "aspect-square"}`}
          >
            <StoredPhoto
              fileRef={fileRef}
              label={`Photo of ${gun.name}`}
              fallback={index === 0 ? undefined : <Artwork name={gun.type} />}
            />
          </Pressable>
        </View>
      ))}
    </View>
  );
};
