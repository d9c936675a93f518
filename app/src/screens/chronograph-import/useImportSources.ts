import {
  checkChronographFileSize,
  ChronographFileError,
  parseChronographFile,
  parseChronographText,
  type ChronographFile,
  type VelocityUnit,
} from "@cloverleaf/core/chronograph/files";
import { createId } from "@cloverleaf/core/schema";
import { useRef, useState } from "react";
import { useServices } from "../../hooks";
import type { ImportSource } from "../../services/chronograph-import";
import type { PickedFile } from "../../services/platform";

type Parser = (assumedUnit?: VelocityUnit) => ChronographFile;

export type LoadedSource = ImportSource & { parse: Parser | null };

export type ImportSources = {
  sources: readonly LoadedSource[];
  /** One for each file of the latest pick that cannot be read. */
  errorMessages: readonly string[];
  progress: { label: string; fraction: number } | null;
  chooseFiles(): Promise<void>;
  /** Replaces the earlier pasted text. Returns an error message, or null on success. */
  addPastedText(text: string): string | null;
  chooseUnit(source: LoadedSource, unit: VelocityUnit): Promise<void>;
  removeSource(source: LoadedSource): void;
};

const createSource = (fileName: string | null, parse: Parser): LoadedSource => {
  const content = parse();
  // Dropping the parser releases the file's bytes.
  return { id: createId(), fileName, content, unit: content.unit, parse: content.unit ? null : parse };
};

const describeError = (error: unknown): string =>
  error instanceof ChronographFileError
    ? error.message
    : "This file could not be read. Save it to the phone and try again.";

/** Parsing blocks the JavaScript thread, so the busy state is rendered first. */
const waitForRender = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));

export const useImportSources = (assumedDate: string): ImportSources => {
  const { files } = useServices();
  const isPicking = useRef(false);
  const [sources, setSources] = useState<readonly LoadedSource[]>([]);
  const [errorMessages, setErrorMessages] = useState<readonly string[]>([]);
  const [progress, setProgress] = useState<ImportSources["progress"]>(null);

  const readFiles = async (pickedFiles: readonly PickedFile[]): Promise<void> => {
    const newSources: LoadedSource[] = [];
    const messages: string[] = [];
    for (const [index, file] of pickedFiles.entries()) {
      setProgress({ label: `Reading ${file.name}`, fraction: index / pickedFiles.length });
      await waitForRender();
      try {
        checkChronographFileSize(file.sizeBytes);
        const bytes = await file.readBytes();
        newSources.push(
          createSource(file.name, (assumedUnit) =>
            parseChronographFile(bytes, file.name, { assumedUnit, assumedDate }),
          ),
        );
      } catch (error) {
        messages.push(`${file.name}: ${describeError(error)}`);
      }
    }
    setSources((previous) => [...previous, ...newSources]);
    setErrorMessages(messages);
    setProgress(null);
  };

  return {
    sources,
    errorMessages,
    progress,
    chooseFiles: async () => {
      if (isPicking.current) return;
      isPicking.current = true;
      await files
        .pickFiles({ isMultiple: true })
        .then(readFiles, (error: unknown) => setErrorMessages([describeError(error)]));
      isPicking.current = false;
    },
    addPastedText: (text) => {
      try {
        const source = createSource(null, (assumedUnit) => parseChronographText(text, { assumedUnit, assumedDate }));
        setSources((previous) => [...previous.filter(({ fileName }) => fileName !== null), source]);
        setErrorMessages([]);
        return null;
      } catch (error) {
        return describeError(error);
      }
    },
    chooseUnit: async (source, unit) => {
      if (source.fileName !== null) {
        setProgress({ label: `Reading ${source.fileName}`, fraction: 0 });
        await waitForRender();
      }
      const content = source.parse?.(unit) ?? source.content;
      setProgress(null);
      setSources((previous) =>
        previous.map((other) => (other.id === source.id ? { ...source, unit, content } : other)),
      );
    },
    removeSource: ({ id }) => setSources((previous) => previous.filter((other) => other.id !== id)),
  };
};
