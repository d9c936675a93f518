import { formatCount } from "@cloverleaf/core/units";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, CollapsibleSection, HelpText } from "../../../components";
import { showDialog, showToast, useRuntime } from "../../../hooks";
import type { SignedOutAccount } from "../../../services/session";

const describeRemoval = ({ pendingChangeCount }: SignedOutAccount): string => {
  if (pendingChangeCount === 0) return "The server keeps its copy.";
  return `${pendingChangeCount === null ? "Any unsent changes" : formatCount(pendingChangeCount, "unsent change")} will be lost. Sign in first to send everything.`;
};

type Props = { onRemoved?(account: SignedOutAccount): void };

/** Lists the signed-out accounts whose data is on this device, and removes it on request. */
export const SignedOutAccounts = ({ onRemoved }: Props): ReactNode => {
  const { sessionManager } = useRuntime();
  const [accounts, setAccounts] = useState<readonly SignedOutAccount[]>([]);
  useEffect(() => void sessionManager.listSignedOutAccounts().then(setAccounts), [sessionManager]);
  if (accounts.length === 0) return null;

  const removeData = async (account: SignedOutAccount): Promise<void> => {
    if (
      !(await showDialog({
        title: `Remove ${account.user.email} from this phone?`,
        message: describeRemoval(account),
        confirmLabel: "Remove",
        isDestructive: true,
      }))
    )
      return;
    const result = await sessionManager.removeAccountData(account);
    showToast(result.isSuccess ? "Removed from this phone." : result.message);
    if (result.isSuccess) onRemoved?.(account);
    setAccounts(await sessionManager.listSignedOutAccounts());
  };

  return (
    <CollapsibleSection
      title="Signed-out accounts"
      summary={`${formatCount(accounts.length, "logbook")} kept on this phone`}
    >
      {accounts.map((account) => (
        <View key={account.serverUrl + account.user.id} className="gap-1">
          <AppText>{account.user.email}</AppText>
          <HelpText>{account.serverUrl}</HelpText>
          <Button
            className="mt-2"
            variant="destructive"
            label="Remove from this phone"
            onPress={() => removeData(account)}
          />
        </View>
      ))}
    </CollapsibleSection>
  );
};
