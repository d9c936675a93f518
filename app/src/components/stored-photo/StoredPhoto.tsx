import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { ScanlineSuppressor } from "../scanlines/Scanlines";
import { usePhotoUri } from "./usePhotoUri";

type Props = {
  fileRef: string;
  label: string;
  contentFit?: "cover" | "contain";
  /** Replaces the message about a missing file, which does not fit a thumbnail. */
  fallback?: ReactNode;
};

/** Fills its parent with a logbook photo, which is downloaded first when this device lacks it. */
export const StoredPhoto = ({ fileRef, label, contentFit = "cover", fallback }: Props): ReactNode => {
  const uri = usePhotoUri(fileRef);
  return (
    <View className="flex-1 items-center justify-center bg-surface">
      <ScanlineSuppressor />
      {/* The file is already on the device, and a disk cache would keep a copy after its deletion. */}
      {uri ? (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          loading="eager"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null &&
        (fallback ?? (
          <AppText size="help" className="p-2 text-center">
            Photo not on this phone yet
          </AppText>
        ))}
    </View>
  );
};
