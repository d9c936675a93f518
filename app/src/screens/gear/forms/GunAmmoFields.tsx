import { findCaliber } from "@cloverleaf/core/calibers";
import type { Row, RowFields } from "@cloverleaf/core/schema";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { RecordField } from "../../../components";
import { useFormRow, useSession, useUnits } from "../../../hooks";
import { findLatestLoad, isAmmoCompatible } from "../../../services/ballistics";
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

/** The gun and ammo pickers of any form with `gunId` and `ammoId`. Choosing a gun replaces ammo that cannot fit it. */
export const GunAmmoFields = <Values extends GunAndAmmo>(props: Props<Values>): ReactNode => {
  const control = props.control as unknown as Control<GunAndAmmo>;
  const units = useUnits();
  const gun = useFormRow("guns", useWatch({ control, name: "gunId" }));
  const { store } = useSession();
  const ammoField = useController({ control, name: "ammoId" }).field;
  const selectedAmmo = useFormRow("ammo", ammoField.value);
  const [initialLoad] = useState({ gunId: gun?.id, ammoId: selectedAmmo?.id });
  const chosenGunId = useRef<string | null>(null);

  const handleGunChange = (gunId: string | null): void => {
    chosenGunId.current = gunId;
    props.onGunChange?.(gunId);
  };
  // A gun created inline is readable only in the render after `handleGunChange`.
  useEffect(() => {
    if (gun?.id !== chosenGunId.current) return;
    chosenGunId.current = null;
    const initialAmmoId = gun.id === initialLoad.gunId ? initialLoad.ammoId : undefined;
    if (selectedAmmo ? isAmmoCompatible(gun, selectedAmmo) : !initialAmmoId) return;
    const ammoId = initialAmmoId ?? findLatestLoad(store, gun.id)?.ammoId ?? null;
    ammoField.onChange(ammoId);
    props.onAmmoChange?.(ammoId);
  });

  return (
    <>
      <RecordField control={control} name="gunId" label="Gun" form={gunForm} onChange={handleGunChange} />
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
