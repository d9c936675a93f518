import { findCaliber } from "@cloverleaf/core/calibers";
import type { Row, RowFields } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { RecordField } from "../../../components";
import { useFormRow, useUnits } from "../../../hooks";
import { getAmmoMetadata } from "../gear-text";
import { ammoForm } from "./ammo-form";
import { gunForm } from "./gun-form";

type GunAndAmmo = { gunId?: string | null; ammoId?: string | null };
type Props<Values extends GunAndAmmo> = {
  control: Control<Values>;
  onGunChange?(gunId: string | null): void;
  onAmmoChange?(ammoId: string | null): void;
};

/** Returns the values with which new ammo for `gun` starts. */
export const getNewAmmoValues = (gun: Row<"guns"> | undefined): Partial<RowFields<"ammo">> | undefined =>
  gun && { type: gun.type, caliber: gun.caliber, bulletDiameterIn: findCaliber(gun.caliber ?? "")?.bulletDiameterIn };

/** The gun and ammo pickers of any form with `gunId` and `ammoId`. */
export const GunAmmoFields = <Values extends GunAndAmmo>(props: Props<Values>): ReactNode => {
  const control = props.control as unknown as Control<GunAndAmmo>;
  const units = useUnits();
  const gun = useFormRow("guns", useWatch({ control, name: "gunId" }));
  return (
    <>
      <RecordField control={control} name="gunId" label="Gun" form={gunForm} onChange={props.onGunChange} />
      <RecordField
        control={control}
        name="ammoId"
        label="Ammo or recipe"
        form={ammoForm}
        onChange={props.onAmmoChange}
        newRecordValues={getNewAmmoValues(gun)}
        getMetadata={(ammo) => getAmmoMetadata(ammo, units)}
      />
    </>
  );
};
