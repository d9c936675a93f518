import type { PropsWithChildren, ReactNode } from "react";
import { AppText } from "./AppText";

export const HelpText = ({ children }: PropsWithChildren): ReactNode => (
  <AppText size="help" tone="secondary">
    {children}
  </AppText>
);
