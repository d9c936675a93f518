import type { ReactNode } from "react";
import { Checkbox, LinkRow, Section } from "../../../components";
import { useAppNavigation, useDeviceValue, useRuntime, useSession } from "../../../hooks";
import { LOCK_PREFERENCE } from "../../../services/app-lock";

export const PrivacySection = (): ReactNode => {
  const navigation = useAppNavigation();
  const { appLock } = useRuntime();
  const { isGuest } = useSession().account.user;
  const [isLockEnabled, setIsLockEnabled] = useDeviceValue(LOCK_PREFERENCE);
  return (
    <Section title="Privacy" isCompact>
      {appLock.isAvailable && !isGuest && (
        <Checkbox
          label="Lock the app"
          help="Asks for your face, fingerprint or passcode at launch and after a minute away."
          isChecked={isLockEnabled}
          onChange={setIsLockEnabled}
        />
      )}
      <LinkRow label="Who can see your data" onPress={() => navigation.navigate("Privacy")} />
    </Section>
  );
};
