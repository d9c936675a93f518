import { findCaliber } from "@cloverleaf/core/calibers";
import type { RowFields } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { CaliberField, RadioField, TextField } from "../../../components";
import type { Editor } from "../../../hooks";
import { GUN_TYPE_OPTIONS } from "../gear-text";

type CartridgeValues = Pick<RowFields<"recipes">, "name" | "type" | "caliber" | "bulletDiameterIn">;

/** The name, type and caliber of ammo or a recipe. The caliber fills the bullet diameter, unless the user typed one. */
export const CartridgeFields = <Values extends CartridgeValues>({ editor }: { editor: Editor<Values> }): ReactNode => {
  const { control, form } = editor as unknown as Editor<CartridgeValues>;
  const fillBulletDiameter = (caliber: string, previousCaliber: string): void => {
    const diameterIn = form.getValues("bulletDiameterIn");
    if (diameterIn == null || diameterIn === findCaliber(previousCaliber)?.bulletDiameterIn)
      form.setValue("bulletDiameterIn", findCaliber(caliber)?.bulletDiameterIn ?? null);
  };
  return (
    <>
      <TextField control={control} name="name" label="Name" />
      <RadioField control={control} name="type" label="Type" options={GUN_TYPE_OPTIONS} />
      <CaliberField control={control} name="caliber" onChange={fillBulletDiameter} />
    </>
  );
};
