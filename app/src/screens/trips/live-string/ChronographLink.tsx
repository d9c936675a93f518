import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { LinkRow } from "../../../components";
import { useAppNavigation, useRecorder } from "../../../hooks";

export const ChronographLink = (): ReactNode => {
  const navigation = useAppNavigation();
  const { pairedDevice, connectionState } = useStore(useRecorder().chronograph.state);
  return (
    <View className="px-4">
      <LinkRow
        label={pairedDevice ? "Devices" : "Pair a chronograph"}
        value={connectionState === "permission-denied" ? "Bluetooth permission denied" : pairedDevice?.name}
        onPress={() => navigation.navigate("Devices")}
      />
    </View>
  );
};
