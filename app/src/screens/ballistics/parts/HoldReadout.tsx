import {
  ANGLE_FRACTION_DIGITS,
  formatCorrection,
  getHoldDirection,
  type Hold,
  type HoldAxis,
} from "@cloverleaf/core/ballistics";
import { MISSING_VALUE_TEXT, type UnitFormatter } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Icon, type IconName } from "../../../components";
import { useUnits } from "../../../hooks";

const AXIS_LABELS = { elevation: "Elevation", windage: "Windage" };

type AxisText = { amount: string; unit?: string; angle?: string; icon?: IconName };

/** The large figure is clicks when the optic is known, else the angle. */
const describeAxis = (hold: Hold, axis: HoldAxis, units: UnitFormatter): AxisText => {
  const clickCount = axis === "elevation" ? hold.clicksUp : hold.clicksRight;
  const angle = formatCorrection(hold[axis], axis, ANGLE_FRACTION_DIGITS, units);
  const direction = getHoldDirection(clickCount ?? hold[axis], axis, ANGLE_FRACTION_DIGITS);
  const icon = direction ? (`arrow${direction}` as const) : undefined;
  if (clickCount === null) return { amount: angle, unit: hold.unit, icon };
  return {
    amount: formatCorrection(clickCount, axis, 0, units),
    unit: Math.abs(clickCount) === 1 ? "click" : "clicks",
    angle: `${angle} ${hold.unit}`,
    icon,
  };
};

/** Elevation and windage in large type. It keeps its size while `hold` is null, so that typing moves nothing. */
export const HoldReadout = ({ hold }: { hold: Hold | null }): ReactNode => {
  const units = useUnits();
  const renderAxis = (axis: HoldAxis): ReactNode => {
    const { amount, unit, angle, icon }: AxisText = hold
      ? describeAxis(hold, axis, units)
      : { amount: MISSING_VALUE_TEXT };
    return (
      <View
        accessible
        role="group"
        aria-label={`${AXIS_LABELS[axis]}: ${amount}${unit ? ` ${unit}` : ""}${angle ? `, ${angle}` : ""}`}
        className="px-3 py-2"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText size="help" tone="secondary" className="uppercase">
            {AXIS_LABELS[axis]}
          </AppText>
          <AppText size="input">{angle ?? " "}</AppText>
        </View>
        <View className="flex-row items-center">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText size="key">{amount}</AppText>
            {unit ? <AppText>{unit}</AppText> : null}
          </View>
          {icon && <Icon name={icon} size={36} />}
        </View>
      </View>
    );
  };
  return (
    <View className="border-2 border-foreground">
      {renderAxis("elevation")}
      <View className="h-0.5 bg-foreground" />
      {renderAxis("windage")}
    </View>
  );
};
