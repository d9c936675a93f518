import type { ReactNode } from "react";
import { AppText } from "../app-text/AppText";

type Props = { label: string };

/** A short status in inverse video. */
export const Tag = ({ label }: Props): ReactNode => (
  <AppText size="help" tone="inverse" className="self-start bg-foreground px-1.5 py-0.5 uppercase">
    {label}
  </AppText>
);
