import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Banner, Button, ButtonRow, HelpText, Section, ValueRow } from "../../../components";
import { showDialog, showToast, useAppNavigation, useRecorder } from "../../../hooks";
import { useCameraPreview } from "../useCameraPreview";

export const CameraSection = (): ReactNode => {
  const navigation = useAppNavigation();
  const { cameraLink } = useRecorder();
  const { url, frame, problemMessage } = useCameraPreview();
  const openAddressForm = (): void => navigation.navigate("CameraAddress");

  const forgetCamera = async (): Promise<void> => {
    const message = "Its address and password are removed from this phone.";
    if (await showDialog({ title: "Forget the camera?", message, confirmLabel: "Forget", isDestructive: true }))
      await cameraLink.saveCamera(null).catch(() => showToast("Could not forget the camera. Try again."));
  };

  return (
    <Section title="Spotting camera">
      {url === null ? (
        <>
          <HelpText>Any Wi-Fi camera that serves JPEG snapshots or MJPEG. It marks each hit as it lands.</HelpText>
          <Button label="Add camera" onPress={openAddressForm} />
        </>
      ) : (
        <>
          <View>
            <AppText numberOfLines={2}>{url}</AppText>
            {problemMessage === null && (
              <ValueRow label="Picture" value={frame ? `${frame.width}×${frame.height}` : "connecting"} />
            )}
          </View>
          {problemMessage !== null && <Banner isWarning message={problemMessage} />}
          <ButtonRow>
            <Button label="Edit" accessibleName="Edit camera" onPress={openAddressForm} />
            <Button variant="destructive" label="Forget" accessibleName="Forget camera" onPress={forgetCamera} />
          </ButtonRow>
        </>
      )}
    </Section>
  );
};
