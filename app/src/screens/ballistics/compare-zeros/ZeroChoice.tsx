import { convertFromUnit, convertToUnit } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { RadioInput } from "../../../components";
import { useCommit, useSession, useUnits } from "../../../hooks";
import {
  BLANK_ZERO_FIELDS,
  formatExactDistance,
  saveLoadProfile,
  type SolvableLoad,
} from "../../../services/ballistics";

type Props = { load: SolvableLoad; typedZerosYd: readonly number[]; pointBlankZeroYd: number | undefined };

/** Saves one of the compared zeros to the load profile. */
export const ZeroChoice = ({ load: { gun, inputs, loadIds }, typedZerosYd, pointBlankZeroYd }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const unit = units.getUnit("distance");
  const formatZero = (zeroYd: number): string => formatExactDistance(zeroYd, units);
  const roundedZeroYd = pointBlankZeroYd && convertFromUnit(Math.round(convertToUnit(pointBlankZeroYd, unit)), unit);
  // The zero in use is last, so that it replaces another with the same label.
  const zerosYd = [...typedZerosYd, ...(roundedZeroYd ? [roundedZeroYd] : []), inputs.zeroYd];
  const zerosByLabel = new Map(zerosYd.map((zeroYd) => [formatZero(zeroYd), zeroYd]));

  const saveZero = (zeroYd: number): void => {
    if (zeroYd === inputs.zeroYd) return;
    const fields = { ...BLANK_ZERO_FIELDS, zeroYd: zeroYd === gun.zeroYd ? null : zeroYd };
    const offsetNote = inputs.zeroOffsetXIn || inputs.zeroOffsetYIn ? " The zero offsets were cleared." : "";
    commit("Set zero", (transaction) => saveLoadProfile(transaction, store, loadIds, fields), {
      undoMessage: `Holds now use a ${formatZero(zeroYd)} zero.${offsetNote}`,
    });
  };

  return (
    <RadioInput
      label="Zero for this load"
      help="Holds and cards follow it, so sight the gun in to match."
      options={Array.from(zerosByLabel, ([label, value]) => ({ label, value })).sort(
        (first, second) => first.value - second.value,
      )}
      value={inputs.zeroYd}
      onChange={saveZero}
    />
  );
};
