import type { ReactNode } from "react";
import { IconButton } from "../button/IconButton";
import { PromptInput } from "../prompt-input/PromptInput";

type Props = {
  label: string;
  value: string;
  onChange(query: string): void;
  placeholder?: string;
  autoFocus?: boolean;
  onFocus?(): void;
};

export const SearchInput = ({ label, value, onChange, placeholder = label, autoFocus, onFocus }: Props): ReactNode => (
  <PromptInput
    label={label}
    placeholder={placeholder}
    value={value}
    onChangeText={onChange}
    autoFocus={autoFocus}
    onFocus={onFocus}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    suffix={value !== "" && <IconButton icon="close" label="Clear search" onPress={() => onChange("")} />}
  />
);
