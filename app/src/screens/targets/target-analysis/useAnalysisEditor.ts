import { createTargetMapping, type TargetMapping } from "@cloverleaf/core/groups";
import type { Row } from "@cloverleaf/core/schema";
import { useState } from "react";
import { Keyboard } from "react-native";
import {
  showToast,
  useAccountValue,
  useAppNavigation,
  useCommit,
  useDiscardGuard,
  useLogbookQuery,
  useSession,
} from "../../../hooks";
import {
  applyProposedGroups,
  describeScaleFailure,
  getAnalyzedFields,
  getPhotoBulletDiameterIn,
  LAST_SCALE_LENGTHS,
  listPhotoGroups,
  loadDraft,
  measureDraft,
  saveDraft,
  type AnalysisDraft,
  type DraftHole,
  type LoggedGroup,
} from "../../../services/targets";
import { useDraftHistory, type AnalysisStep, type DraftHistory } from "./useDraftHistory";
import { useHoleDetection, type HoleDetection } from "./useHoleDetection";

export type AnalysisEditor = Omit<DraftHistory, "base" | "setStep"> & {
  photo: Row<"targetPhotos">;
  /** Null only in the Scale step. */
  mapping: TargetMapping | null;
  /** Set once the user has tried to go on without a scale. */
  scaleError: string | null;
  bulletDiameterIn: number | null;
  groups: readonly LoggedGroup[];
  selectedGroup: LoggedGroup | undefined;
  selectedHole: DraftHole | undefined;
  isLassoActive: boolean;
  detection: HoleDetection;
  /** Selects a hole or a group. */
  setSelectedId(id: string | null): void;
  setIsLassoActive(isActive: boolean): void;
  setIsDistanceValid(isValid: boolean): void;
  setFields(fields: Partial<AnalysisDraft>): void;
  openStep(step: AnalysisStep): void;
  saveAnalysis(): void;
  /** Leaves without asking about unsaved work. */
  closeEditor(): void;
};

export const useAnalysisEditor = (photo: Row<"targetPhotos">): AnalysisEditor => {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const commit = useCommit();
  const [lastLengths, setLastLengths] = useAccountValue(LAST_SCALE_LENGTHS);
  const savedDraft = useLogbookQuery((logbook) => loadDraft(logbook, photo, lastLengths), [photo, lastLengths]);
  const history = useDraftHistory(savedDraft, () => (listPhotoGroups(store, photo.id).length > 0 ? "Result" : "Scale"));
  const { draft, editDraft } = history;
  const detection = useHoleDetection(photo, editDraft);
  const releaseGuard = useDiscardGuard(history.canUndo);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isLassoActive, setIsLassoActive] = useState(false);
  const [isDistanceValid, setIsDistanceValid] = useState(true);
  const [isScaleErrorShown, setIsScaleErrorShown] = useState(false);

  const { mapping, failure } = createTargetMapping({ ...photo, ...getAnalyzedFields(draft) });
  const { groups, bulletDiameterIn } = useLogbookQuery(
    (logbook) => ({
      groups: measureDraft(logbook, photo, draft),
      bulletDiameterIn: getPhotoBulletDiameterIn(logbook, { ...photo, ...getAnalyzedFields(draft) }, draft.groups),
    }),
    [photo, draft],
  );

  const openStep = (step: AnalysisStep): void => {
    setIsScaleErrorShown(!mapping && step !== "Scale");
    if (!mapping || step === history.step) return;
    Keyboard.dismiss();
    detection.cancelDetection();
    setIsLassoActive(false);
    // Groups and results need holes, so a photo without any goes to their detection first.
    const needsHoles = step !== "Scale" && history.step === "Scale" && draft.holes.length === 0;
    if (needsHoles) void detection.startDetection(draft);
    else if ((step === "Groups" || step === "Result") && groups.length === 0) {
      editDraft((latestDraft) => applyProposedGroups(store, photo, latestDraft, mapping));
    }
    history.setStep(needsHoles ? "Holes" : step);
  };

  const closeEditor = (): void => {
    releaseGuard();
    navigation.goBack();
  };

  const saveAnalysis = (): void => {
    if (!isDistanceValid && draft.distanceYd === null) return showToast("Correct or clear the target distance first.");
    if (!commit("Save target analysis", (transaction) => saveDraft(transaction, store, photo, history.base, draft)))
      return;
    const { lengthIn, sheetWidthIn, sheetHeightIn } = draft;
    if (history.canUndo) setLastLengths({ lengthIn, sheetWidthIn, sheetHeightIn });
    closeEditor();
  };

  return {
    ...history,
    step: mapping ? history.step : "Scale",
    photo,
    mapping,
    scaleError: isScaleErrorShown && failure ? describeScaleFailure(draft, failure) : null,
    bulletDiameterIn,
    groups,
    selectedGroup: groups.find(({ id }) => id === selectedId) ?? groups[0],
    selectedHole: draft.holes.find(({ id }) => id === selectedId),
    isLassoActive,
    detection,
    setSelectedId,
    setIsLassoActive,
    setIsDistanceValid,
    setFields: (fields) => editDraft((latestDraft) => ({ ...latestDraft, ...fields }), Object.keys(fields).join()),
    undoEdit: () => {
      detection.cancelDetection();
      history.undoEdit();
    },
    openStep,
    saveAnalysis,
    closeEditor,
  };
};
