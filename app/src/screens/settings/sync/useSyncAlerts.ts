import { useEffect } from "react";
import { showAlert, showToast, useAppNavigation, useSession } from "../../../hooks";

/** Tells the user, on any screen, of each new sync notice and of a store that had to be rebuilt. */
export const useSyncAlerts = (): void => {
  const navigation = useAppNavigation();
  const { syncEngine, wasStorageReset } = useSession();

  useEffect(
    () =>
      syncEngine.status.subscribe(({ notices }, previous) => {
        if (notices.length <= previous.notices.length) return;
        // On the Sync screen the toast would cover the buttons of the notice.
        if (navigation.getState().routes.at(-1)?.name === "Sync") return;
        const message =
          notices[0]?.kind === "rejected"
            ? "The server refused a change."
            : "A change conflicts with one from another device.";
        showToast(message, { label: "Review", isNavigation: true, onPress: () => navigation.navigate("Sync") });
      }),
    [navigation, syncEngine],
  );

  useEffect(() => {
    if (!wasStorageReset) return;
    const message =
      "This phone lost the key to its copy, so the logbook comes from your server again. Changes that were never sent are gone.";
    showAlert("Logbook reloaded", message);
  }, [wasStorageReset]);
};
