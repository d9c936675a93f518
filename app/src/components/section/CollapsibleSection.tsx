import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { HelpText } from "../app-text/HelpText";
import { Deferred } from "../deferred/Deferred";
import { Icon } from "../icon/Icon";

/** Lets a field with an error expand the section that contains it. */
export const SectionExpansionContext = createContext<((isExpanded: boolean) => void) | null>(null);

type Props = PropsWithChildren<{
  title: string;
  /** Shown under the title while collapsed. */
  summary?: string;
  /** Also expands the section whenever it becomes true. */
  isInitiallyExpanded?: boolean;
}>;

/** The children stay mounted while collapsed, so that typed text survives. */
export const CollapsibleSection = ({ title, summary, isInitiallyExpanded = false, children }: Props): ReactNode => {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  useEffect(() => {
    if (isInitiallyExpanded) setIsExpanded(true);
  }, [isInitiallyExpanded]);
  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 border-b-2 border-foreground py-1 active:bg-surface"
      >
        <View className="flex-1">
          <AppText className="uppercase">{title}</AppText>
          {!isExpanded && summary ? <HelpText>{summary}</HelpText> : null}
        </View>
        <Icon name={isExpanded ? "chevronUp" : "chevronDown"} />
      </Pressable>
      <View className={isExpanded ? "gap-4" : "hidden"}>
        <SectionExpansionContext value={setIsExpanded}>
          <Deferred isUrgent={isExpanded}>{children}</Deferred>
        </SectionExpansionContext>
      </View>
    </View>
  );
};
