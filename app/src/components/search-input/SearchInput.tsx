import { memo, useCallback, useMemo, useState, type ReactNode } from "react";
import { IconButton } from "../button/IconButton";
import { PromptInput } from "../prompt-input/PromptInput";

type Props = {
  label: string;
  /** Runs a frame after each edit, so that a keystroke renders the input alone. */
  onSearch(query: string): void;
  placeholder?: string;
  autoFocus?: boolean;
  onFocus?(): void;
};

export const SearchInput = memo(({ label, onSearch, placeholder = label, ...inputProps }: Props): ReactNode => {
  const [text, setText] = useState("");
  const changeText = useCallback(
    (nextText: string) => {
      setText(nextText);
      requestAnimationFrame(() => onSearch(nextText));
    },
    [onSearch],
  );
  const clearButton = useMemo(
    () => <IconButton icon="close" label="Clear search" onPress={() => changeText("")} />,
    [changeText],
  );
  return (
    <PromptInput
      {...inputProps}
      label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      suffix={text !== "" && clearButton}
    />
  );
});
