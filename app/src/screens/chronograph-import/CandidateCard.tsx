import { summarizeShots } from "@cloverleaf/core/statistics";
import {
  createUnitFormatter,
  formatCalendarDate,
  formatCount,
  formatDateTime,
  IMPERIAL_UNITS,
  joinMetadata,
} from "@cloverleaf/core/units";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText, Banner, Checkbox, HelpText, Tag } from "../../components";
import { useRow, useUnits } from "../../hooks";
import type { ImportCandidate } from "../../services/chronograph-import";

const MAX_LISTED_SHOT_COUNT = 30;

type Props = PropsWithChildren<{
  candidate: ImportCandidate;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}>;

export const CandidateCard = ({ candidate, isSelected, onChange, children }: Props): ReactNode => {
  const { name, shots, startedAt, existingString, source } = candidate;
  const preferredUnits = useUnits();
  // Until its unit is chosen, a list is read as fps, so formatting it as fps shows the numbers as they were written.
  const units = source.unit ? preferredUnits : createUnitFormatter(IMPERIAL_UNITS, preferredUnits.decimalSeparator);
  const existingTrip = useRow("trips", existingString?.tripId);
  const { shotCount, velocityCount, avgFps, sdFps, esFps } = summarizeShots(shots);
  const metadata = joinMetadata([
    startedAt !== null && formatDateTime(startedAt),
    formatCount(shotCount, "shot"),
    velocityCount < shotCount && formatCount(shotCount - velocityCount, "failed reading"),
  ]);
  const velocityTexts = shots
    .slice(0, MAX_LISTED_SHOT_COUNT)
    .map((shot) => units.formatValue("velocity", shot.velocityFps));
  if (shotCount > MAX_LISTED_SHOT_COUNT) velocityTexts.push(`and ${shotCount - MAX_LISTED_SHOT_COUNT} more`);

  if (existingString) {
    return (
      <View role="group" aria-label={name} className="gap-1 border-2 border-outline p-3">
        <Tag label="Already imported" />
        <AppText tone="secondary">{name}</AppText>
        <HelpText>
          {joinMetadata([
            formatCount(shotCount, "shot"),
            existingTrip && `in the trip of ${formatCalendarDate(existingTrip.date)}`,
          ])}
        </HelpText>
      </View>
    );
  }
  return (
    <View
      role="group"
      aria-label={name}
      className={`gap-1 border-2 p-3 ${isSelected ? "border-foreground" : "border-outline"}`}
    >
      <Checkbox label={name} help={metadata} isChecked={isSelected} onChange={onChange} />
      {candidate.isProbableDuplicate && (
        <Banner isWarning message="Probably a copy: another string starts in the same second." />
      )}
      {candidate.isDateAssumed && <Banner message="The file has no clear date, so this is the trip's." />}
      {avgFps !== null && (
        <AppText>
          {joinMetadata([
            source.unit ? units.formatQuantity("velocity", avgFps) : units.formatValue("velocity", avgFps),
            sdFps !== null && `SD\u00a0${units.formatValue("velocitySpread", sdFps)}`,
            esFps !== null && `ES\u00a0${units.formatValue("velocity", esFps)}`,
          ])}
        </AppText>
      )}
      <HelpText>{velocityTexts.join(" ")}</HelpText>
      {children}
    </View>
  );
};
