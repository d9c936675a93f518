import type { Row } from "@cloverleaf/core/schema";
import { useEffect, type ReactNode } from "react";
import { MissingRecordScreen, Screen, TabStrip } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";
import { AnalysisCanvas } from "./AnalysisCanvas";
import { StepFooter } from "./StepFooter";
import { useAnalysisEditor } from "./useAnalysisEditor";
import { ANALYSIS_STEPS } from "./useDraftHistory";

const PhotoAnalysis = ({ photo }: { photo: Row<"targetPhotos"> }): ReactNode => {
  const editor = useAnalysisEditor(photo);
  return (
    <Screen title="Target" isScrollable={false} footer={<StepFooter editor={editor} />}>
      <TabStrip labels={ANALYSIS_STEPS} activeLabel={editor.step} onSelect={editor.openStep} />
      <AnalysisCanvas editor={editor} />
    </Screen>
  );
};

export const TargetAnalysisScreen = ({ route, navigation }: ScreenProps<"TargetAnalysis">): ReactNode => {
  // On iOS the swipe back would take over a drag to the right.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const photo = useRow("targetPhotos", route.params.photoId);
  return photo ? <PhotoAnalysis key={photo.id} photo={photo} /> : <MissingRecordScreen noun="photo" />;
};
