import type { Row } from "@cloverleaf/core/schema";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useServices, useSession } from "../../hooks";
import { MediaError } from "../../services/media";
import { PHOTO_LIMITS, type CameraHandle, type JpegPhoto, type PhotoService } from "../../services/platform";
import { AppText } from "../app-text/AppText";
import { Banner } from "../banner/Banner";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { EmptyMessage } from "../empty-message/EmptyMessage";
import { ScanlineSuppressor } from "../scanlines/Scanlines";
import { Screen } from "../screen/Screen";

const REFUSAL_MESSAGES = {
  "not-an-image": "That file is not a photo. Choose a JPEG, PNG or HEIC picture.",
  "too-large": `That photo is too large. The limit is ${PHOTO_LIMITS.maxSourceBytes / 1e6} MB and ${PHOTO_LIMITS.maxSourcePixels / 1e6} megapixels.`,
};

const CAMERA_PROBLEMS = {
  denied: {
    title: "No camera access",
    message: "Allow the camera in the phone's settings, or choose a photo from the library.",
  },
  failed: { title: "No camera", message: "The camera did not start. Choose a photo from the library." },
};

export type PhotoFields = Pick<Row<"targetPhotos">, "fileRef" | "widthPx" | "heightPx" | "takenAt">;

/** `onPhoto` receives the fields for a row, once the file is stored. */
type Props = { hint?: string; onPhoto(fields: PhotoFields): void };

export const PhotoCapture = ({ hint, onPhoto }: Props): ReactNode => {
  const { photos } = useServices();
  const { media } = useSession();
  const camera = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<"requesting" | "granted" | "ready" | "denied" | "failed">(
    "requesting",
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const problem = cameraState === "denied" || cameraState === "failed" ? CAMERA_PROBLEMS[cameraState] : null;

  useEffect(() => void photos.requestCameraPermission().then(setCameraState, () => setCameraState("failed")), [photos]);

  const storePhoto = async ({ bytes, width, height }: JpegPhoto): Promise<void> =>
    onPhoto({ fileRef: await media.addImage(bytes), widthPx: width, heightPx: height, takenAt: Date.now() });

  const acquirePhoto = async (getResult: PhotoService["pickPhoto"]): Promise<void> => {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      const result = await getResult();
      if (result.kind === "ok") await storePhoto(result.photo);
      else if (result.kind !== "cancelled") setErrorMessage(REFUSAL_MESSAGES[result.kind]);
    } catch (error) {
      setErrorMessage(error instanceof MediaError ? error.message : "The camera could not take the photo. Try again.");
    }
    setIsBusy(false);
  };

  const footer = (
    <>
      {errorMessage !== null && <Banner isWarning message={errorMessage} />}
      <ButtonRow>
        <Button
          variant={problem ? "primary" : "secondary"}
          label="Choose from library"
          isDisabled={isBusy}
          onPress={() => acquirePhoto(() => photos.pickPhoto())}
        />
        {!problem && <Button label={isTorchOn ? "Light off" : "Light on"} onPress={() => setIsTorchOn(!isTorchOn)} />}
      </ButtonRow>
      {!problem && (
        <Button
          variant="primary"
          label="Take photo"
          isDisabled={isBusy || cameraState !== "ready"}
          onPress={() => acquirePhoto(() => camera.current!.capturePhoto())}
        />
      )}
    </>
  );

  return (
    <Screen title="Add photo" isScrollable={problem !== null} footer={footer}>
      {problem ? (
        <EmptyMessage {...problem} />
      ) : (
        <>
          {hint ? <AppText className="px-2 pb-1 text-center">{hint}</AppText> : null}
          <View className="flex-1 bg-surface">
            {cameraState !== "requesting" && (
              <photos.CameraPreview
                ref={camera}
                isTorchOn={isTorchOn}
                onReady={() => setCameraState("ready")}
                onError={() => setCameraState("failed")}
              />
            )}
          </View>
        </>
      )}
      <ScanlineSuppressor />
    </Screen>
  );
};
