import type { ReactNode } from "react";
import { Banner, FieldRow, NumberInput, RadioInput } from "../../../components";
import { useServices } from "../../../hooks";
import { isOutlineLandscape, scaleLengthInSchema, type ScaleLengths } from "../../../services/targets";
import type { AnalysisEditor } from "./useAnalysisEditor";

const PAPERS = {
  letter: { name: "Letter", shortIn: 8.5, longIn: 11 },
  a4: { name: "A4", shortIn: 210 / 25.4, longIn: 297 / 25.4 },
  tabloid: { name: "11×17", shortIn: 11, longIn: 17 },
  a3: { name: "A3", shortIn: 297 / 25.4, longIn: 420 / 25.4 },
};
const SHEET_PRESETS = Object.values(PAPERS);
const METHOD_OPTIONS = [
  { value: "marks", label: "Upright" },
  { value: "level-marks", label: "Turned" },
  { value: "corners", label: "Angled" },
] as const;

type Props = { editor: AnalysisEditor };

const LengthInput = ({ editor, label, name }: Props & { label: string; name: keyof ScaleLengths }): ReactNode => (
  <NumberInput
    label={label}
    unit="length"
    schema={scaleLengthInSchema}
    value={editor.draft[name]}
    onChange={(value) => editor.setFields({ [name]: value })}
  />
);

const MarkInputs = ({ editor }: Props): ReactNode => {
  const papers = useServices().locale.paperSize === "a4" ? [PAPERS.a4, PAPERS.letter] : [PAPERS.letter, PAPERS.a4];
  return (
    <>
      <LengthInput editor={editor} label="Distance between marks" name="lengthIn" />
      <RadioInput
        isLabelHidden
        label="Paper side"
        options={papers.flatMap(({ name, shortIn, longIn }) => [
          { value: shortIn, label: `${name} short side` },
          { value: longIn, label: `${name} long side` },
        ])}
        value={editor.draft.lengthIn}
        onChange={(lengthIn) => editor.setFields({ lengthIn })}
      />
    </>
  );
};

const SheetInputs = ({ editor }: Props): ReactNode => {
  const { photo, draft } = editor;
  const { sheetWidthIn, sheetHeightIn } = draft;
  const isLandscape = isOutlineLandscape(photo, draft);
  const setSides = (widthIn: number, heightIn: number): void =>
    editor.setFields({ sheetWidthIn: widthIn, sheetHeightIn: heightIn });
  const applyPreset = (index: number): void => {
    const { shortIn, longIn } = SHEET_PRESETS[index]!;
    if (isLandscape) setSides(longIn, shortIn);
    else setSides(shortIn, longIn);
  };
  const sides = [sheetWidthIn, sheetHeightIn];
  const isOrientationDoubtful =
    draft.corners !== null &&
    sheetWidthIn !== null &&
    sheetHeightIn !== null &&
    (isLandscape ? sheetWidthIn < sheetHeightIn : sheetWidthIn > sheetHeightIn);
  return (
    <>
      <FieldRow>
        <LengthInput editor={editor} label="Sheet width" name="sheetWidthIn" />
        <LengthInput editor={editor} label="Sheet height" name="sheetHeightIn" />
      </FieldRow>
      {isOrientationDoubtful && (
        <Banner
          isWarning
          message={`The marked sheet looks ${isLandscape ? "wider than tall" : "taller than wide"}.`}
          action={{ label: "Swap width and height", onPress: () => setSides(sheetHeightIn, sheetWidthIn) }}
        />
      )}
      <RadioInput
        isLabelHidden
        label="Paper size"
        options={SHEET_PRESETS.map(({ name }, index) => ({ value: index, label: name }))}
        value={SHEET_PRESETS.findIndex(({ shortIn, longIn }) => sides.includes(shortIn) && sides.includes(longIn))}
        onChange={applyPreset}
      />
    </>
  );
};

export const ScalePanel = ({ editor }: Props): ReactNode => (
  <>
    <RadioInput
      isLabelHidden
      label="Scale method"
      options={METHOD_OPTIONS}
      value={editor.draft.scaleMethod}
      onChange={(scaleMethod) => editor.setFields({ scaleMethod })}
    />
    {editor.draft.scaleMethod === "corners" ? <SheetInputs editor={editor} /> : <MarkInputs editor={editor} />}
  </>
);
