import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LinkRow } from "../../../components";
import { useAppNavigation, useChildRows } from "../../../hooks";

/** Renders nothing while every shot is assigned. */
export const UnassignedShotsLink = (): ReactNode => {
  const navigation = useAppNavigation();
  const shotCount = useChildRows("shots", null).length;
  if (shotCount === 0) return null;
  return (
    <View className="border-2 border-foreground bg-surface px-3">
      <LinkRow
        label={`${formatCount(shotCount, "reading")} in the tray`}
        onPress={() => navigation.navigate("UnassignedShots")}
      />
    </View>
  );
};
