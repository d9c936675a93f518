import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Button, LinkRow, Section, ValueRow } from "../../../components";
import { showDialog, useAppNavigation, useRuntime, useSession, useSyncSummary } from "../../../hooks";

export const AccountSection = (): ReactNode => {
  const navigation = useAppNavigation();
  const { sessionManager } = useRuntime();
  const { serverUrl, user } = useSession().account;
  const { pendingCount } = useSyncSummary();

  const signOut = async (): Promise<void> => {
    const isConfirmed =
      pendingCount === 0 ||
      (await showDialog({
        title: `Sign out with ${formatCount(pendingCount, "unsent change")}?`,
        message: "Unsent changes stay on this phone, and are sent when you sign in again.",
        confirmLabel: "Sign out",
      }));
    if (isConfirmed) await sessionManager.signOut();
  };

  return (
    <Section title="Server" isCompact>
      <ValueRow label="Address" value={serverUrl} />
      <ValueRow label="Account" value={user.isGuest ? "Guest" : user.email} />
      <LinkRow label="Pending changes and notices" onPress={() => navigation.navigate("Sync")} />
      {!user.isGuest && <LinkRow label="Change password" onPress={() => navigation.navigate("ChangePassword")} />}
      {!user.isGuest && <LinkRow label="Delete account" onPress={() => navigation.navigate("DeleteAccount")} />}
      <Button className="mt-3" label="Sign out" onPress={signOut} />
    </Section>
  );
};
