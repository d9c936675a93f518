import { angularUnitSchema } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { RadioInput } from "../../../components";
import type { SolvableLoad } from "../../../services/ballistics";
import { useAngleUnit } from "../useBallisticsSetup";

export const AngleUnitInput = ({ load }: { load: SolvableLoad }): ReactNode => {
  const [angleUnit, setAngleUnit] = useAngleUnit(load);
  return <RadioInput label="Unit" options={angularUnitSchema.options} value={angleUnit} onChange={setAngleUnit} />;
};
