import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useAppNavigation, useSession, useSyncSummary } from "../../hooks";
import { AppText } from "../app-text/AppText";

export const SyncBadge = (): ReactNode => {
  const navigation = useAppNavigation();
  const { isGuest } = useSession().account.user;
  const { isOnline, pendingCount, noticeCount } = useSyncSummary();
  const connectionText = isOnline ? (isGuest ? "guest" : "online") : "offline";
  const text = pendingCount > 0 ? `${pendingCount} pending` : connectionText;
  const isEmphasized = !isOnline || noticeCount > 0;
  return (
    <Pressable
      role="button"
      aria-label={`Sync: ${text}${noticeCount > 0 ? `, ${formatCount(noticeCount, "notice")}` : ""}`}
      onPress={() => navigation.navigate("Sync")}
      className="min-h-12 min-w-12 max-w-full justify-center active:opacity-60"
    >
      <AppText
        size="help"
        tone={isEmphasized ? "inverse" : "secondary"}
        className={`border-2 px-1 py-0.5 text-center uppercase ${isEmphasized ? "border-foreground bg-foreground" : "border-secondary"}`}
      >
        {noticeCount > 0 && pendingCount === 0 ? formatCount(noticeCount, "notice") : text}
      </AppText>
    </Pressable>
  );
};
