import { createUnitFormatter, IMPERIAL_UNITS, type UnitFormatter } from "@cloverleaf/core/units";
import { createContext, use } from "react";

export const UnitsContext = createContext(createUnitFormatter(IMPERIAL_UNITS));

export const useUnits = (): UnitFormatter => use(UnitsContext);
