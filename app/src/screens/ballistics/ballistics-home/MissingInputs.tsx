import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Artwork, EmptyMessage } from "../../../components";
import type { BallisticsSetup } from "../../../services/ballistics";
import { GearFieldLink } from "./GearFieldLink";

export const MissingInputs = ({ setup: { gun, ammo, missingFields } }: { setup: BallisticsSetup }): ReactNode => {
  if (!gun || !ammo) {
    return (
      <EmptyMessage
        artwork={<Artwork name="rifle" size="large" />}
        title="No load chosen"
        message={`${gun ? "Now choose or add" : "Choose or add a gun and"} its ammo to get holds and a dope card.`}
      />
    );
  }
  return (
    <View className="border-2 border-foreground px-3 pt-3">
      <AppText role="heading" aria-level={2} size="title">
        Almost ready
      </AppText>
      <AppText tone="secondary">{`Holds need a little more about ${gun.name} with ${ammo.name}.`}</AppText>
      {missingFields.map((gearField) => (
        <GearFieldLink key={gearField.field} gearField={gearField} loadIds={{ gunId: gun.id, ammoId: ammo.id }} />
      ))}
    </View>
  );
};
