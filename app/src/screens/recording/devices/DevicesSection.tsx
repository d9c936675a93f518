import type { ReactNode } from "react";
import { LinkRow, Section } from "../../../components";
import { useAppNavigation } from "../../../hooks";

export const DevicesSection = (): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <Section title="Devices" isCompact>
      <LinkRow label="Chronograph, camera and Kestrel" onPress={() => navigation.navigate("Devices")} />
    </Section>
  );
};
