import { useState, type ReactNode } from "react";
import { showAlert, useServices } from "../../hooks";
import type { PrintJob } from "../../services/platform";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";

type Props = {
  printLabel: string;
  /** Name of the shared file, without `.pdf`. */
  documentName: string;
  renderHtml(): string | Promise<string>;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

/** Prints a document or shares it as a PDF, on the region's paper size. */
export const PrintButtons = ({
  printLabel,
  documentName,
  renderHtml,
  isPrimary = false,
  isDisabled = false,
}: Props): ReactNode => {
  const { printer, locale } = useServices();
  const [isBusy, setIsBusy] = useState(false);

  const runJob = async (submitJob: (job: PrintJob) => Promise<void>): Promise<void> => {
    setIsBusy(true);
    try {
      await submitJob({ html: await renderHtml(), paperSize: locale.paperSize });
    } catch (error) {
      showAlert("Could not make the document", String(error));
    }
    setIsBusy(false);
  };

  return (
    <ButtonRow>
      <Button
        label="Share PDF"
        isDisabled={isBusy || isDisabled}
        onPress={() => runJob((job) => printer.sharePdf({ ...job, fileName: `${documentName}.pdf` }))}
      />
      <Button
        variant={isPrimary ? "primary" : "secondary"}
        label={printLabel}
        isDisabled={isBusy || isDisabled}
        onPress={() => runJob((job) => printer.printHtml(job))}
      />
    </ButtonRow>
  );
};
