import type { ReactNode } from "react";
import { LinkRow, Section } from "../../components";
import { useAppNavigation } from "../../hooks";

export const ExportSection = (): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <Section title="Your data" isCompact>
      <LinkRow label="Export" value="Archive or CSV" onPress={() => navigation.navigate("Export")} />
      <LinkRow label="Import archive" onPress={() => navigation.navigate("ArchiveImport")} />
    </Section>
  );
};
