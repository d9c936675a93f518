import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText, Banner, TargetCanvas } from "../../../components";
import { useSession, useUnits } from "../../../hooks";
import { createStepCanvas } from "./step-canvas";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

export const AnalysisCanvas = ({ editor }: Props): ReactNode => {
  const { fileRef, widthPx, heightPx } = editor.photo;
  const { media } = useSession();
  const { instruction, ...canvasProps } = createStepCanvas(editor, useUnits());
  // Undefined while loading, and null when the device lacks the file.
  const [jpegBytes, setJpegBytes] = useState<Uint8Array | null>();
  const fileVersion = useStore(media.status, (status) => (jpegBytes ? null : status.fileVersion));

  useEffect(() => {
    if (fileVersion === null) return;
    void media.readImage(fileRef).then((bytes) => setJpegBytes((loadedBytes) => loadedBytes ?? bytes));
  }, [fileRef, fileVersion, media]);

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
          background={{ kind: "photo", jpegBytes: jpegBytes ?? null, widthPx, heightPx }}
          // A view left zoomed on a scale mark would hide the holes that were found.
          focusKey={editor.step === "Scale" ? "scale" : "holes"}
          {...canvasProps}
        />
        {jpegBytes === null && (
          <View pointerEvents="none" className="absolute inset-x-2 top-2">
            <Banner message="Photo not on this phone yet. It appears once both phones have synced." />
          </View>
        )}
      </View>
    </>
  );
};
