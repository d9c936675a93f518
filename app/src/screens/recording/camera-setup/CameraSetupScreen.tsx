import { useState, type ReactNode } from "react";
import { Artwork, EmptyMessage, MissingRecordScreen, Screen } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";
import type { CameraFrame } from "../../../services/camera";
import { useCameraPreview } from "../useCameraPreview";
import { SheetSetupForm } from "./SheetSetupForm";

export const CameraSetupScreen = ({ route, navigation }: ScreenProps<"CameraSetup">): ReactNode => {
  const shotString = useRow("shotStrings", route.params.stringId);
  const { url, frame, problemMessage, retryConnection } = useCameraPreview();
  // Keeps the form, and the marks in it, through a dropped link.
  const [latestFrame, setLatestFrame] = useState<CameraFrame | null>(null);
  if (frame && frame !== latestFrame) setLatestFrame(frame);
  if (!shotString) return <MissingRecordScreen noun="string" />;
  if (latestFrame)
    return <SheetSetupForm shotString={shotString} latestFrame={latestFrame} linkProblem={problemMessage} />;

  const openAddressForm = (): void => navigation.navigate("CameraAddress");
  return (
    <Screen title="Camera setup" hasSyncBadge={false}>
      {url === null ? (
        <EmptyMessage
          artwork={<Artwork name="range" size="large" />}
          title="No camera yet"
          message="Point a Wi-Fi camera at the target, and each hit is marked as it lands."
          action={{ label: "Add camera", onPress: openAddressForm }}
        />
      ) : (
        <EmptyMessage
          title={problemMessage ? "No picture" : "Connecting..."}
          message={problemMessage ?? "Waiting for the camera's first picture."}
          action={problemMessage ? { label: "Try again", onPress: retryConnection } : undefined}
          secondaryAction={{ label: "Edit camera", onPress: openAddressForm }}
        />
      )}
    </Screen>
  );
};
