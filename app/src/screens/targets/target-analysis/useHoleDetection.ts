import { createTargetMapping } from "@cloverleaf/core/groups";
import type { Row } from "@cloverleaf/core/schema";
import { useEffect, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";
import { useServices, useSession } from "../../../hooks";
import {
  countExpectedHoles,
  detectPhotoHoles,
  getAnalyzedFields,
  getPhotoBulletDiameterIn,
  mergeDetectedHoles,
  type AnalysisDraft,
  type DetectionFailure,
} from "../../../services/targets";
import type { DraftHistory } from "./useDraftHistory";

const PROGRESS_STEP = 0.05;

const FAILURE_MESSAGES: Record<DetectionFailure, string> = {
  "holes-too-small": "At this scale the holes are too small to find. Check the scale, or tap each hole.",
  "holes-too-large": "At this scale one hole would fill the photo. Check the scale.",
  "photo-unreadable": "The photo could not be read on this phone.",
};

/** `progress` is null while no detection runs. */
type DetectionStatus = { progress: number | null; message: string | null };

export type HoleDetection = {
  /** A store, so that progress renders the progress bar and not the canvas. */
  status: StoreApi<DetectionStatus>;
  /** Does nothing without a scale or a bullet diameter. */
  startDetection(draft: AnalysisDraft): Promise<void>;
  cancelDetection(): void;
};

export const useHoleDetection = (
  savedPhoto: Row<"targetPhotos">,
  editDraft: DraftHistory["editDraft"],
): HoleDetection => {
  const { store, media } = useSession();
  const { photos } = useServices();
  const [status] = useState(() => createStore<DetectionStatus>(() => ({ progress: null, message: null })));
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const stopDetection = (message: string | null): void => {
    controller.current?.abort();
    status.setState({ progress: null, message });
  };

  const startDetection = async (draft: AnalysisDraft): Promise<void> => {
    const photo = { ...savedPhoto, ...getAnalyzedFields(draft) };
    const bulletDiameterIn = getPhotoBulletDiameterIn(store, photo, draft.groups);
    const holeDiameterPx =
      bulletDiameterIn && createTargetMapping(photo).mapping?.computeHoleDiameterPx(bulletDiameterIn);
    if (!holeDiameterPx) return;
    controller.current?.abort();
    const { signal } = (controller.current = new AbortController());
    status.setState({ progress: 0, message: null });
    try {
      const { points, failure } = await detectPhotoHoles(photos, photo, await media.readImage(photo.fileRef), {
        holeDiameterPx,
        expectedHoleCount: countExpectedHoles(store, photo, draft.groups),
        signal,
        onProgress: (progress) => {
          if (progress >= (status.getState().progress ?? Infinity) + PROGRESS_STEP) status.setState({ progress });
        },
      });
      if (signal.aborted) return;
      if (failure) return stopDetection(FAILURE_MESSAGES[failure]);
      editDraft((latestDraft) => mergeDetectedHoles(photo, latestDraft, points, holeDiameterPx));
      stopDetection(points.length === 0 ? "No holes found. Check the scale, or tap each hole." : null);
    } catch (error) {
      if (!signal.aborted) stopDetection(`The search failed, so tap each hole. ${String(error)}`);
    }
  };

  return { status, startDetection, cancelDetection: () => stopDetection(null) };
};
