import type { ReactNode } from "react";
import { AppText } from "../../../components";

export const HelpText = ({ children }: { children: string }): ReactNode => (
  <AppText size="help" tone="secondary">
    {children}
  </AppText>
);
