import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components";
import type { SolvableLoad } from "../../../services/ballistics";

/** One line for each name, so that a long gun name never hides the ammo. */
export const LoadName = ({ load: { gun, ammo } }: { load: SolvableLoad }): ReactNode => (
  <View className="shrink">
    <AppText size="input" numberOfLines={1}>
      {gun.name}
    </AppText>
    <AppText numberOfLines={1}>{ammo.name}</AppText>
  </View>
);
