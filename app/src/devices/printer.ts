import { printAsync, printToFileAsync, type FilePrintOptions } from "expo-print";
import { Platform } from "react-native";
import type { Printer, PrintJob } from "../services/platform";
import { downscaleEmbeddedPhotos } from "./embedded-photos";
import { temporaryFiles } from "./file-system";
import { files } from "./files";

const PAPER_SIZES_PT = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
/** 12 mm. Only iOS reads this option. Android takes its margins from the document's `@page` rule. */
const MARGINS_PT = { top: 34, right: 34, bottom: 34, left: 34 };
/** iOS rejects with this code when the user dismisses the print sheet. */
const CANCELLATION_CODE = "ERR_PRINT_INCOMPLETE";
/** Android's WebView loads the HTML as a base64 `data:` URL, and drops one over 20 MiB: 15.5 MB of HTML. */
const MAX_ANDROID_HTML_LENGTH = 14_000_000;

const createPrintOptions = async ({ html, paperSize }: PrintJob): Promise<FilePrintOptions> => ({
  html: Platform.OS === "android" ? await downscaleEmbeddedPhotos(html, MAX_ANDROID_HTML_LENGTH) : html,
  ...PAPER_SIZES_PT[paperSize],
  margins: MARGINS_PT,
  // Android's WebView would otherwise apply the phone's text size to the page.
  textZoom: 100,
});

export const printer: Printer = {
  printHtml: async (job) =>
    printAsync(await createPrintOptions(job)).catch((error: Error & { code?: string }) => {
      if (error.code !== CANCELLATION_CODE) throw error;
    }),
  sharePdf: async (job) => {
    const { uri } = await printToFileAsync(await createPrintOptions(job));
    const bytes = await temporaryFiles.readFile(uri).finally(() => temporaryFiles.deleteFile(uri));
    await files.shareFile({
      fileName: job.fileName,
      mimeType: "application/pdf",
      writeContent: (writeChunk) => writeChunk(bytes),
    });
  },
};
