// Expo's runtime provides the dynamic import below, so it loads first.
import "expo";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

// Modules that import Skia need CanvasKit at evaluation.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() => import("./src/register-app"));
