import type { ReactNode } from "react";
import { Banner } from "../../../components";
import { CAMERA_PROBLEM_MESSAGES } from "../../../services/camera";
import type { CameraWatch } from "../../../services/recording";
import { useCameraState } from "../../recording/useCameraState";

type Props = { watch: CameraWatch | null };

export const CameraBanner = ({ watch }: Props): ReactNode => {
  const message = useCameraState(watch?.camera, ({ connection }) => {
    if (connection.status === "reconnecting") return "Camera link lost.";
    return connection.status === "failed" ? CAMERA_PROBLEM_MESSAGES[connection.failure] : null;
  });
  return message === null ? null : <Banner isWarning message={message} />;
};
