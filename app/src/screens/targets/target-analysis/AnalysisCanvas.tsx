import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Banner, TargetCanvas, usePhotoUri } from "../../../components";
import { useUnits } from "../../../hooks";
import { createStepCanvas } from "./step-canvas";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

export const AnalysisCanvas = ({ editor }: Props): ReactNode => {
  const { fileRef, widthPx, heightPx } = editor.photo;
  const uri = usePhotoUri(fileRef);
  const { instruction, ...canvasProps } = createStepCanvas(editor, useUnits());
  return (
    <>
      {instruction !== null && (
        <AppText aria-live="polite" className="px-2 py-1 text-center">
          {instruction}
        </AppText>
      )}
      <View className="flex-1">
        <TargetCanvas
          label="Target photo with its marks"
          background={{ kind: "photo", uri, widthPx, heightPx }}
          // A view left zoomed on a scale mark would hide the holes that were found.
          focusKey={editor.step === "Scale" ? "scale" : "holes"}
          {...canvasProps}
        />
        {uri === null && (
          <View pointerEvents="none" className="absolute inset-x-2 top-2">
            <Banner message="Photo not on this phone yet. It appears once both phones have synced." />
          </View>
        )}
      </View>
    </>
  );
};
