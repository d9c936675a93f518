import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props<Label extends string> = {
  labels: readonly Label[];
  activeLabel: Label;
  onSelect(label: NoInfer<Label>): void;
  /** Puts the rule above the labels, as in the bottom tab bar. */
  isBottomBar?: boolean;
};

/** Text tabs sized by their content. They wrap instead of scrolling, so none is ever hidden. */
export const TabStrip = <Label extends string>({
  labels,
  activeLabel,
  onSelect,
  isBottomBar = false,
}: Props<Label>): ReactNode => (
  <View role="tablist" className={`flex-row flex-wrap border-foreground ${isBottomBar ? "border-t-2" : "border-b-2"}`}>
    {labels.map((label) => {
      const isActive = label === activeLabel;
      return (
        <Pressable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={isActive}
          onPress={() => onSelect(label)}
          className={`min-h-12 grow items-center justify-center active:opacity-60 ${isBottomBar ? "min-w-12 px-0.5" : "min-w-[76px] px-1.5"} ${isActive ? "bg-foreground" : ""}`}
        >
          <AppText size={isBottomBar ? "help" : "body"} tone={isActive ? "inverse" : "primary"} className="uppercase">
            {label}
          </AppText>
        </Pressable>
      );
    })}
  </View>
);
