import type { ReactNode } from "react";
import { HelpText, Section } from "../../../components";
import { useUnits } from "../../../hooks";
import { listAssumptions, type SolvableLoad } from "../../../services/ballistics";
import { GearFieldLink } from "./GearFieldLink";

export const AssumptionList = ({ load }: { load: SolvableLoad }): ReactNode => {
  const assumptions = listAssumptions(load, useUnits());
  return (
    <Section title="Assumptions" isCompact>
      {assumptions.map(({ text }) => (
        <HelpText key={text}>{`› ${text}`}</HelpText>
      ))}
      {assumptions
        .flatMap(({ gearFields = [] }) => gearFields)
        .map((gearField) => (
          <GearFieldLink key={gearField.field} gearField={gearField} loadIds={load.loadIds} />
        ))}
    </Section>
  );
};
