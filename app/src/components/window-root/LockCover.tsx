import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useHardwareBack, useRuntime } from "../../hooks";
import { Artwork } from "../artwork/Artwork";
import { EmptyMessage } from "../empty-message/EmptyMessage";

type Props = { isLocked: boolean };

/** Drawn over the app, which stays mounted so that forms and recording go on. */
export const LockCover = ({ isLocked }: Props): ReactNode => {
  const { appLock } = useRuntime();
  useHardwareBack(isLocked ? BackHandler.exitApp : null);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  const artwork = <Artwork name="cloverleaf" size="large" />;
  return (
    <View className="absolute inset-0 justify-center bg-background">
      {isLocked ? (
        <EmptyMessage
          artwork={artwork}
          title="Locked"
          message="Use your face, fingerprint or passcode."
          action={{ label: "Unlock", onPress: appLock.unlockApp }}
        />
      ) : (
        artwork
      )}
    </View>
  );
};
