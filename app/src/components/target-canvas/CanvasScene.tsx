import type { Point } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import { Canvas, createPicture, Picture, type SkPicture } from "@shopify/react-native-skia";
import { useMemo, type ReactNode } from "react";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { useTheme } from "../../theme";
import type { CanvasBackground } from "./canvas-content";
import { PhotoLayer } from "./PhotoLayer";
import { drawFrame, drawGrid, drawMarks } from "./scene-drawing";
import type { SceneMarks } from "./scene-shapes";
import type { Viewport } from "./viewport";

export type CanvasSceneProps = Pick<SceneMarks, "layout" | "markers" | "lines" | "draggedId"> & {
  background: CanvasBackground;
  framePicture: SkPicture | null;
  viewport: DerivedValue<Viewport>;
  dragPoint: DerivedValue<ImagePoint>;
  lassoPath: DerivedValue<Point[]>;
};

/** Fills its parent with the background and the marks, which a gesture redraws on the UI thread. */
export const CanvasScene = (props: CanvasSceneProps): ReactNode => {
  const { layout, viewport, background, framePicture, markers, lines, draggedId, dragPoint, lassoPath } = props;
  const { colors } = useTheme();
  // The worklet must not capture `background`, because that would copy each frame's bytes to the UI thread.
  const gridCellCount = background.kind === "grid" ? background.cellCount : 0;
  const picture = useDerivedValue(() => {
    const scene = {
      layout,
      markers,
      lines,
      draggedId,
      viewport: viewport.get(),
      dragPoint: dragPoint.get(),
      lassoPath: lassoPath.get(),
    };
    return createPicture((canvas) => {
      if (framePicture) drawFrame(canvas, scene, framePicture);
      if (gridCellCount > 0) drawGrid(canvas, scene, gridCellCount, colors);
      drawMarks(canvas, scene);
    });
  });
  // `Canvas` records its whole tree again whenever its children change.
  const pictureElement = useMemo(() => <Picture picture={picture} />, [picture]);
  return (
    <>
      {background.kind === "photo" && background.uri ? (
        <PhotoLayer uri={background.uri} layout={layout} viewport={viewport} />
      ) : null}
      <Canvas style={{ flex: 1 }}>{pictureElement}</Canvas>
    </>
  );
};
