import type { AngularUnit } from "@cloverleaf/core/schema";
import { useAccountValue, useLogbookQuery, useUnits } from "../../hooks";
import {
  ANGLE_UNITS_BY_SIGHT,
  ENTERED_CONDITIONS,
  findSightChoice,
  getSightId,
  LOAD_CHOICE,
  resolveSetup,
  type BallisticsSetup,
  type SolvableLoad,
} from "../../services/ballistics";

/** Returns the load and conditions that every Ballistics screen shares. */
export const useBallisticsSetup = (): BallisticsSetup => {
  const [loadChoice] = useAccountValue(LOAD_CHOICE);
  const [enteredConditions] = useAccountValue(ENTERED_CONDITIONS);
  return useLogbookQuery(
    (logbook) => resolveSetup(logbook, loadChoice, enteredConditions),
    [loadChoice, enteredConditions],
  );
};

export const useAngleUnit = (load: SolvableLoad | null): [AngularUnit, (unit: AngularUnit) => void] => {
  const { preferences } = useUnits();
  const [unitsBySight, setUnitsBySight] = useAccountValue(ANGLE_UNITS_BY_SIGHT);
  return [
    (load && findSightChoice(unitsBySight, load)) ?? load?.optic?.clickUnit ?? preferences.angle,
    (unit) => load && setUnitsBySight({ ...unitsBySight, [getSightId(load)]: unit }),
  ];
};
