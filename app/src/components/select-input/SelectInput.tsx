import { useState, type ReactNode } from "react";
import { CardList } from "../card-list/CardList";
import { FieldFrame } from "../field-frame/FieldFrame";
import type { CardContent } from "../list-card/ListCard";
import { PromptButton } from "../prompt-input/PromptButton";
import { ScreenModal } from "../screen-modal/ScreenModal";
import { Screen } from "../screen/Screen";

export type SelectOption = CardContent & { id: string };

type Props = {
  label: string;
  options: readonly SelectOption[];
  value: string | null | undefined;
  onChange(optionId: string | null): void;
  /** Label of the null choice, for example "Any". Without it a choice cannot be cleared. */
  blankLabel?: string;
};

/** Chooses among more options than a `RadioInput` holds, in a searchable list. */
export const SelectInput = ({ label, options, value, onChange, blankLabel }: Props): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = (option: SelectOption): void => {
    setIsOpen(false);
    onChange(option.id || null);
  };
  return (
    <FieldFrame label={label}>
      <PromptButton
        label={label}
        text={options.find((option) => option.id === value)?.title}
        placeholder={blankLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScreenModal label={label} onClose={() => setIsOpen(false)}>
          <Screen title={label} isScrollable={false}>
            <CardList
              items={blankLabel ? [{ id: "", title: blankLabel }, ...options] : options}
              describeItem={(option) => ({ ...option, tag: option.id === (value ?? "") ? "Chosen" : undefined })}
              onPressItem={selectOption}
              searchLabel="Search"
              empty={{ title: "Nothing to choose yet", message: "Choices appear here as you add records." }}
            />
          </Screen>
        </ScreenModal>
      )}
    </FieldFrame>
  );
};
