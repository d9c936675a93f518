import { printAsync, printToFileAsync, type FilePrintOptions } from "expo-print";
import type { Printer, PrintJob } from "../services/platform";
import { temporaryFiles } from "./file-system";
import { files } from "./files";

const PAPER_SIZES_PT = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
/** 12 mm. Only iOS reads this option. Android takes its margins from the document's `@page` rule. */
const MARGINS_PT = { top: 34, right: 34, bottom: 34, left: 34 };
/** iOS rejects with this code when the user dismisses the print sheet. */
const CANCELLATION_CODE = "ERR_PRINT_INCOMPLETE";

const createPrintOptions = ({ html, paperSize }: PrintJob): FilePrintOptions => ({
  html,
  ...PAPER_SIZES_PT[paperSize],
  margins: MARGINS_PT,
  // Android's WebView would otherwise apply the phone's text size to the page.
  textZoom: 100,
});

export const printer: Printer = {
  printHtml: (job) =>
    printAsync(createPrintOptions(job)).catch((error: Error & { code?: string }) => {
      if (error.code !== CANCELLATION_CODE) throw error;
    }),
  sharePdf: async (job) => {
    const { uri } = await printToFileAsync(createPrintOptions(job));
    const bytes = await temporaryFiles.readFile(uri).finally(() => temporaryFiles.deleteFile(uri));
    await files.shareFile({
      fileName: job.fileName,
      mimeType: "application/pdf",
      writeContent: (writeChunk) => writeChunk(bytes),
    });
  },
};
