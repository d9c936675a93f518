import { resolveAtmosphere } from "@cloverleaf/core/ballistics";
import {
  formatCalendarDate,
  formatDateTime,
  formatWeather,
  joinMetadata,
  type UnitFormatter,
} from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Button, CollapsibleSection, HelpText, ValueRow, WeatherFields } from "../../../components";
import { useUnits } from "../../../hooks";
import {
  formatConditions,
  formatDensityAltitude,
  hasNewerTripWeather,
  markAssumedAir,
  type BallisticsSetup,
} from "../../../services/ballistics";
import type { ConditionsEditor } from "./useConditionsEditor";

type Props = ConditionsEditor & { setup: BallisticsSetup };

const describeSource = ({ conditions, latestTrip }: BallisticsSetup, units: UnitFormatter): string => {
  const editText = conditions.enteredAt === undefined ? null : `Edited ${formatDateTime(conditions.enteredAt)}`;
  if (!latestTrip) return editText ?? "None entered";
  const date = formatCalendarDate(latestTrip.date);
  if (!formatWeather(latestTrip.weather, units)) return editText ?? `The trip of ${date} has no weather`;
  return `${editText ? `${editText}, from` : "From"} the trip of ${date}`;
};

export const ConditionsSection = ({ setup, editor, isValid, followLatestTrip }: Props): ReactNode => {
  const { conditions, latestTrip, load } = setup;
  const units = useUnits();
  const source = describeSource(setup, units);
  const summary = joinMetadata([
    source,
    load ? markAssumedAir(formatConditions(load.inputs, units), load) : formatWeather(conditions.weather, units),
  ]);
  return (
    <CollapsibleSection title="Conditions" summary={isValid ? summary : "A value needs correcting."}>
      <WeatherFields editor={editor} isInitiallyOpen />
      <ValueRow
        label="Density altitude"
        value={isValid ? formatDensityAltitude(resolveAtmosphere(conditions.weather), units) : null}
      />
      <HelpText>{`${source}.`}</HelpText>
      {!hasNewerTripWeather(setup) && (conditions.enteredAt !== undefined || !isValid) && (
        <Button label={latestTrip ? "Use latest trip" : "Clear conditions"} onPress={followLatestTrip} />
      )}
    </CollapsibleSection>
  );
};
