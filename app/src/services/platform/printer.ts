export type PaperSize = "letter" | "a4";

/**
 * `html` must be self-contained: iOS loads no local file while printing, so images are `data:` URIs.
 * iOS prints with 12 mm margins; `@page { margin: 12mm }` gives Android the same.
 */
export type PrintJob = { html: string; paperSize: PaperSize };

/** Both calls resolve when the user cancels and reject on any other failure. */
export type Printer = {
  printHtml(job: PrintJob): Promise<void>;
  /** `fileName` includes `.pdf`. Characters that a file system refuses are replaced. */
  sharePdf(job: PrintJob & { fileName: string }): Promise<void>;
};
