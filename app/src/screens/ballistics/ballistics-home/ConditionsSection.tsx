import { resolveAtmosphere } from "@cloverleaf/core/ballistics";
import {
  formatCalendarDate,
  formatDateTime,
  formatWeather,
  joinMetadata,
  type UnitFormatter,
} from "@cloverleaf/core/units";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { Banner, Button, CollapsibleSection, ValueRow } from "../../../components";
import { useAccountValue, useUnits } from "../../../hooks";
import {
  ENTERED_CONDITIONS,
  formatConditions,
  formatDensityAltitude,
  hasNewerTripWeather,
  type BallisticsSetup,
  type Conditions,
} from "../../../services/ballistics";
import { HelpText } from "../parts";
import { ConditionsForm } from "./ConditionsForm";

type Props = { setup: BallisticsSetup; isValid: boolean; onValidityChange(isValid: boolean): void };

const describeSource = ({ conditions, latestTrip }: BallisticsSetup, units: UnitFormatter): string => {
  if (conditions.enteredAt !== undefined) return `Edited ${formatDateTime(conditions.enteredAt)}`;
  if (!latestTrip) return "None entered";
  const date = formatCalendarDate(latestTrip.date);
  return formatWeather(latestTrip.weather, units) ? `From the trip of ${date}` : `The trip of ${date} has no weather`;
};

export const ConditionsSection = ({ setup, isValid, onValidityChange }: Props): ReactNode => {
  const { conditions, latestTrip, load } = setup;
  const units = useUnits();
  const [enteredConditions, setEnteredConditions] = useAccountValue(ENTERED_CONDITIONS);

  // The form holds typed text, so it is mounted anew when the trip replaces its values or the units change.
  const [formRevision, setFormRevision] = useState(0);
  const [tripWeather, setTripWeather] = useState(latestTrip?.weather);
  if (tripWeather !== latestTrip?.weather) {
    setTripWeather(latestTrip?.weather);
    if (!enteredConditions) setFormRevision(formRevision + 1);
  }
  const formKey = [formRevision, ...Object.values(units.preferences)].join();
  useEffect(() => onValidityChange(true), [formKey, onValidityChange]);

  const changeConditions = useCallback(
    (nextConditions: Conditions | null) => {
      if (nextConditions) setEnteredConditions({ ...nextConditions, enteredAt: Date.now() });
      onValidityChange(nextConditions !== null);
    },
    [onValidityChange, setEnteredConditions],
  );
  const followLatestTrip = (): void => {
    setEnteredConditions(null);
    setFormRevision(formRevision + 1);
  };

  const isTripNewer = hasNewerTripWeather(setup);
  const source = describeSource(setup, units);
  const summary = joinMetadata([
    source,
    load ? formatConditions(load.inputs, units) : formatWeather(conditions.weather, units),
  ]);
  return (
    <>
      <CollapsibleSection title="Conditions" summary={isValid ? summary : "A value needs correcting."}>
        <ConditionsForm key={formKey} initialConditions={conditions} onChange={changeConditions} />
        <ValueRow
          label="Density altitude"
          value={isValid ? formatDensityAltitude(resolveAtmosphere(conditions.weather), units) : null}
        />
        <HelpText>{`${source}.`}</HelpText>
        {!isTripNewer && (enteredConditions !== null || !isValid) && (
          <Button label={latestTrip ? "Use latest trip" : "Clear conditions"} onPress={followLatestTrip} />
        )}
      </CollapsibleSection>
      {isTripNewer && (
        <Banner
          message="Your latest trip has newer weather than these conditions."
          action={{ label: "Use latest trip", onPress: followLatestTrip }}
        />
      )}
    </>
  );
};
