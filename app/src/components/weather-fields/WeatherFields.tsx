import type { Weather } from "@cloverleaf/core/schema";
import { createUnit, formatWeather } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useRecorder, useServices, useUnits, type Editor } from "../../hooks";
import { fetchWeather } from "../../services/weather";
import { Banner } from "../banner/Banner";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { FieldRow } from "../field-frame/FieldRow";
import { NumberField } from "../number-field/NumberField";
import { WindClock } from "./WindClock";

const PERCENT = createUnit("%");
const FIELD_NAMES = {
  tempF: "temperature",
  pressureInHg: "pressure",
  humidityPct: "humidity",
  windMph: "wind speed",
  windDirDeg: "wind direction",
};

type WithWeather = { weather?: Weather | null };
type Props<Values extends WithWeather> = { editor: Editor<Values>; isInitiallyOpen?: boolean };

/** "Fetch weather" and the manual weather form, for any form with a `weather` field. */
export const WeatherFields = <Values extends WithWeather>({
  editor,
  isInitiallyOpen = false,
}: Props<Values>): ReactNode => {
  const { control, form } = editor as unknown as Editor<WithWeather>;
  const services = useServices();
  const { weatherMeter } = useRecorder();
  const units = useUnits();
  const weather = useWatch({ control, name: "weather" });
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [isFetching, setIsFetching] = useState(false);
  const [explanation, setExplanation] = useState<string | null>(null);
  if (!isOpen && formatWeather(weather, units) !== "") setIsOpen(true);

  const fillFromSensors = async (): Promise<void> => {
    setIsFetching(true);
    const fetched = await fetchWeather(services, weatherMeter);
    for (const [field, value] of Object.entries(fetched.weather))
      form.setValue(`weather.${field as keyof Weather}`, value, { shouldValidate: true });
    const remainingNames = Object.entries(FIELD_NAMES).flatMap(([field, name]) =>
      field in fetched.weather ? [] : name,
    );
    setExplanation(`${fetched.explanation} Left to type: ${remainingNames.join(", ")}.`);
    setIsFetching(false);
    setIsOpen(true);
  };
  const markManual = (): void => form.setValue("weather.source", "manual");

  return (
    <>
      <ButtonRow>
        <Button
          label={isFetching ? "Fetching..." : "Fetch weather"}
          isDisabled={isFetching}
          onPress={fillFromSensors}
        />
        {!isOpen && <Button label="Enter by hand" onPress={() => setIsOpen(true)} />}
      </ButtonRow>
      {explanation !== null && <Banner message={explanation} />}
      {isOpen && (
        <>
          <FieldRow>
            <NumberField control={control} name="weather.tempF" label="Temperature" unit="temperature" />
            <NumberField control={control} name="weather.humidityPct" label="Humidity" unit={PERCENT} />
          </FieldRow>
          <FieldRow>
            <NumberField
              control={control}
              name="weather.pressureInHg"
              label="Pressure"
              unit="pressure"
              help="Station, not sea level."
              onChange={markManual}
            />
            <NumberField control={control} name="weather.windMph" label="Wind speed" unit="wind" />
          </FieldRow>
          <WindClock
            windDirDeg={weather?.windDirDeg}
            onChange={(windDirDeg) => form.setValue("weather.windDirDeg", windDirDeg)}
          />
        </>
      )}
    </>
  );
};
