import type { ReactNode } from "react";
import { Checkbox, LinkRow, RadioInput, Screen, Section } from "../../../components";
import { SCANLINES_PREFERENCE, THEME_PREFERENCE, useAppNavigation, useDeviceValue, useUnits } from "../../../hooks";
import { DevicesSection } from "../../recording/devices/DevicesSection";
import { ExportSection } from "../../export/ExportSection";
import { AccountSection } from "../account/AccountSection";
import { SignedOutAccounts } from "../account/SignedOutAccounts";
import { CurrencyInput } from "../currency/CurrencyInput";
import { PrivacySection } from "../privacy/PrivacySection";
import { UnitPresetInput } from "../units/UnitPresetInput";

const THEME_OPTIONS = [
  { value: "phosphor", label: "Phosphor" },
  { value: "daylight", label: "Daylight" },
] as const;

export const SettingsScreen = (): ReactNode => {
  const navigation = useAppNavigation();
  const { distance, velocity, weight, angle } = useUnits().preferences;
  const [themeName, setThemeName] = useDeviceValue(THEME_PREFERENCE);
  const [hasScanlines, setHasScanlines] = useDeviceValue(SCANLINES_PREFERENCE);
  return (
    <Screen title="Settings">
      <Section title="Units" isCompact>
        <UnitPresetInput />
        <LinkRow
          label="Each unit"
          value={`${distance}, ${velocity}, ${weight}, ${angle}`}
          onPress={() => navigation.navigate("Units")}
        />
        <CurrencyInput />
      </Section>
      <DevicesSection />
      <Section title="Appearance" isCompact>
        <RadioInput isLabelHidden label="Theme" options={THEME_OPTIONS} value={themeName} onChange={setThemeName} />
        <Checkbox
          label="CRT effect"
          help="Scanlines in the Phosphor theme."
          isChecked={hasScanlines}
          onChange={setHasScanlines}
        />
      </Section>
      <ExportSection />
      <PrivacySection />
      <AccountSection />
      <SignedOutAccounts />
    </Screen>
  );
};
