import { createRangeSchema } from "@cloverleaf/core/schema";
import { createUnit, DEGREES_PER_CLOCK_HOUR } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { NumberInput } from "../../../components";
import type { Conditions } from "../../../services/ballistics";

const CLOCK_HOUR = createUnit("", 0, 1 / DEGREES_PER_CLOCK_HOUR);
const FULL_TURN_DEG = 360;
const typedDegreesSchema = createRangeSchema(0, 12.5 * DEGREES_PER_CLOCK_HOUR);

/** The wind direction as a clock hour. Directions before 1 o'clock read 12 to 12.5, and may also be typed from 0. */
export const WindHourField = ({ control }: { control: Control<Conditions> }): ReactNode => {
  const { value: windDirDeg, onChange } = useController({ control, name: "weather.windDirDeg" }).field;
  const [typedDeg, setTypedDeg] = useState<number | null>(null);
  const isAfterTwelve = windDirDeg != null && windDirDeg !== typedDeg && windDirDeg <= DEGREES_PER_CLOCK_HOUR / 2;
  return (
    <NumberInput
      label="O'clock"
      unit={CLOCK_HOUR}
      schema={typedDegreesSchema}
      value={isAfterTwelve ? windDirDeg + FULL_TURN_DEG : windDirDeg}
      onChange={(degrees, isValid) => {
        setTypedDeg(degrees);
        onChange(isValid ? degrees && degrees % FULL_TURN_DEG : NaN);
      }}
    />
  );
};
