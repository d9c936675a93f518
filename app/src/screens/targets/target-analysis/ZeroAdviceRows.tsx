import type { Row } from "@cloverleaf/core/schema";
import type { MissingField } from "@cloverleaf/core/ballistics";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HelpText, KeyNumber } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";
import {
  formatClickCorrection,
  formatGroupOffset,
  getZeroAdvice,
  type LoggedGroup,
  type ZeroAdvice,
} from "../../../services/targets";

const FIELD_NAMES: Partial<Record<MissingField["field"], string>> = {
  sightHeightIn: "the gun's sight height",
  bc: "the ammo's BC",
  bcModel: "the ammo's drag model",
  velocityFps: "the ammo's velocity",
};

const explainAdvice = (advice: ZeroAdvice, units: UnitFormatter): string => {
  const purpose = `For the clicks to a ${units.formatQuantity("distance", advice.zeroYd)} zero`;
  switch (advice.kind) {
    case "correction": {
      const { expectedOffsetXIn: offsetXIn, expectedOffsetYIn: offsetYIn } = advice.correction;
      return `With that zero, expect this on the same target: ${formatGroupOffset({ offsetXIn, offsetYIn }, units)}.`;
    }
    case "no-ammo":
      return `${purpose}, choose the ammo of the string or trip.`;
    case "missing-fields":
      return `${purpose}, add in Gear: ${advice.missingFields.map(({ field }) => FIELD_NAMES[field]).join(", ")}.`;
    case "unreachable":
      return `${purpose}, check the load: it does not reach that far.`;
  }
};

type Props = { photo: Row<"targetPhotos">; group: LoggedGroup };

/** The clicks that put the zero at the gun's zero distance, for a group shot at another. */
export const ZeroAdviceRows = ({ photo, group }: Props): ReactNode => {
  const units = useUnits();
  const advice = useLogbookQuery(
    (logbook) => getZeroAdvice(logbook, photo, group, units.preferences.angle),
    [photo, group, units],
  );
  if (!advice) return null;
  const clicksText = advice.kind === "correction" ? formatClickCorrection(advice.correction) : null;
  return (
    <View>
      {clicksText !== null && (
        <KeyNumber
          size="title"
          label={`Clicks to zero at ${units.formatQuantity("distance", advice.zeroYd)}`}
          value={clicksText}
        />
      )}
      <HelpText>{explainAdvice(advice, units)}</HelpText>
    </View>
  );
};
