import { formatCount } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { Banner, Button, Checkbox, HelpText, Section, SelectInput } from "../../components";
import { useUnits } from "../../hooks";
import { CandidateCard } from "./CandidateCard";
import type { ImportSelection } from "./useImportSelection";

const PAGE_STRING_COUNT = 25;

type Props = { selection: ImportSelection };

export const CandidateList = ({ selection }: Props): ReactNode => {
  const { candidates, selectedCandidates, repeatCount, steps, stepAssignment, setSelected, chooseStep } = selection;
  const units = useUnits();
  const [visibleCount, setVisibleCount] = useState(PAGE_STRING_COUNT);
  const newCandidates = candidates.filter(({ existingString }) => !existingString);
  const distinctCandidates = newCandidates.filter(({ isProbableDuplicate }) => !isProbableDuplicate);
  const stepOptions = steps.map(({ id, chargeGr }) => ({ id, title: units.formatQuantity("weight", chargeGr) }));
  const populationSdBrands = new Set(
    newCandidates.flatMap(({ source: { content } }) => (content.printsPopulationSd ? (content.brand ?? []) : [])),
  );
  const notes = [
    populationSdBrands.size > 0 &&
      `SD reads higher here than on your ${[...populationSdBrands].join(" or ")}, by 12% for 5 shots. It prints the population SD; Cloverleaf uses the sample SD, which better predicts your next shots.`,
    newCandidates.some(({ shots }) => shots.some(({ velocityFps }) => velocityFps === null)) &&
      "A failed reading counts as a round fired, with no velocity.",
    repeatCount > 0 && `${formatCount(repeatCount, "repeated string")} left out.`,
  ].filter((note) => note !== false);

  return (
    <Section title="Strings">
      {newCandidates.length === 0 && <Banner message="Nothing new: every string here is already in your logbook." />}
      {notes.map((note) => (
        <HelpText key={note}>{note}</HelpText>
      ))}
      {distinctCandidates.length > 1 && (
        <Checkbox
          label={`All ${distinctCandidates.length} strings`}
          isChecked={distinctCandidates.every((candidate) => selectedCandidates.includes(candidate))}
          onChange={(isSelected) => setSelected(isSelected ? distinctCandidates : newCandidates, isSelected)}
        />
      )}
      {candidates.slice(0, visibleCount).map((candidate) => {
        const isSelected = selectedCandidates.includes(candidate);
        return (
          <CandidateCard
            key={candidate.key}
            candidate={candidate}
            isSelected={isSelected}
            onChange={(isChecked) => setSelected([candidate], isChecked)}
          >
            {isSelected && steps.length > 0 && (
              <SelectInput
                label="Charge"
                blankLabel="Not in the ladder"
                options={stepOptions}
                value={stepAssignment[candidate.key]}
                onChange={(stepId) => chooseStep(candidate, stepId)}
              />
            )}
          </CandidateCard>
        );
      })}
      {candidates.length > visibleCount && (
        <Button
          label={`Show more (${candidates.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_STRING_COUNT)}
        />
      )}
    </Section>
  );
};
