import type { ReactNode } from "react";
import { EmptyMessage, Screen } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import type { SolvableLoad } from "../../../services/ballistics";
import { useBallisticsSetup } from "../useBallisticsSetup";

type Props = { title: string; children(load: SolvableLoad): ReactNode };

/** Replaces a screen whose load was deleted, or lost a required input, while it was open. */
export const LoadGuard = ({ title, children }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { load } = useBallisticsSetup();
  if (load) return children(load);
  return (
    <Screen title={title}>
      <EmptyMessage
        title="The load has changed"
        message="Its gun or ammo is gone or is missing a value."
        action={{ label: "Open Ballistics", onPress: () => navigation.popTo("Home", { screen: "Ballistics" }) }}
      />
    </Screen>
  );
};
