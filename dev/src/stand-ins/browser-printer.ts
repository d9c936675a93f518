import { sanitizeFileName } from "@cloverleaf/app/devices/file-name";
import type { Printer, PrintJob } from "@cloverleaf/app/services/platform";

const PAPERS = { letter: { name: "Letter", widthPx: 816 }, a4: { name: "A4", widthPx: 794 } };
const TOOLBAR_HEIGHT_PX = 56;

const createStyledElement = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] => {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
};

/** Shows the document at the paper's width, scaled to the window. Resolves when the dialog closes. */
const showPreview = ({ html, paperSize }: PrintJob, title: string): Promise<void> => {
  const paper = PAPERS[paperSize];
  const scale = Math.min(1, window.innerWidth / paper.widthPx);
  const frame = createStyledElement(
    "iframe",
    `display: block; margin: auto; border: 0; background: white; transform-origin: 0 0; scale: ${scale};
     width: ${paper.widthPx}px; height: calc((100% - ${TOOLBAR_HEIGHT_PX}px) / ${scale})`,
  );
  Object.assign(frame, { title: "Printed document", srcdoc: html });
  const closeButton = createStyledElement("button", "min-width: 80px; height: 48px; font: inherit", "Close");
  const toolbar = createStyledElement(
    "div",
    `display: flex; align-items: center; justify-content: space-between; padding: 0 8px; height: ${TOOLBAR_HEIGHT_PX}px`,
    `${title} (${paper.name})`,
    closeButton,
  );
  const dialog = createStyledElement(
    "dialog",
    `width: 100%; height: 100%; max-width: none; max-height: none; padding: 0; border: 0; overflow: clip;
     background: #ddd; color: black; font: 16px sans-serif`,
    toolbar,
    frame,
  );
  dialog.ariaLabel = "Print preview";
  closeButton.addEventListener("click", () => dialog.close());
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => dialog.addEventListener("close", () => resolve(dialog.remove())));
};

export const browserPrinter: Printer = {
  printHtml: (job) => showPreview(job, "Print"),
  sharePdf: (job) => showPreview(job, sanitizeFileName(job.fileName)),
};
