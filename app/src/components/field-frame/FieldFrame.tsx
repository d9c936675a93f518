import { createContext, use, useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { ErrorText } from "../app-text/ErrorText";
import { HelpText } from "../app-text/HelpText";
import { SectionExpansionContext } from "../section/CollapsibleSection";

/** The views of the fields that show an error, for `FormScreen` to scroll to. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export type FieldFrameProps = { label: string; isRequired?: boolean; help?: string; error?: string };

/** The label, help line and error line around every input. */
export const FieldFrame = ({
  label,
  isRequired = false,
  help,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode => {
  const frameRef = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  const setSectionExpanded = use(SectionExpansionContext);

  // Runs after every render, so that another failed submit reopens a section that was collapsed since.
  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) return;
    setSectionExpanded?.(true);
    invalidFields?.add(frame);
    return () => void invalidFields?.delete(frame);
  });

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View ref={frameRef} collapsable={false} className="gap-1">
      <AppText tone="secondary" className="uppercase">
        {isRequired ? `${label} *` : label}
      </AppText>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {help ? <HelpText>{help}</HelpText> : null}
    </View>
  );
};
