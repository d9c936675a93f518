import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { AppText } from "./AppText";

export const ErrorText = (props: Pick<TextProps, "children" | "aria-live">): ReactNode => (
  <AppText role="alert" tone="inverse" className="bg-foreground px-2 py-1" {...props} />
);
