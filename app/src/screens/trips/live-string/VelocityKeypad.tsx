import { velocityFpsSchema } from "@cloverleaf/core/schema";
import { parseNumber } from "@cloverleaf/core/units";
import { memo, useCallback, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, ErrorText, Icon, PromptInput } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";
import { findTypedShotIndex } from "../../../services/recording";
import { getFieldRules } from "../../../validation/field-rules";

const VELOCITY_RULES = getFieldRules(velocityFpsSchema);

type KeyProps = PropsWithChildren<{ label: string; className?: string; onPress(): void }>;

const Key = ({ label, className = "flex-1", onPress, children }: KeyProps): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={onPress}
    className={`min-h-12 items-center justify-center border-2 border-foreground active:opacity-60 ${className}`}
  >
    {children ?? <AppText size="title">{label}</AppText>}
  </Pressable>
);

type GridProps = { onEdit(edit: (text: string) => string): void; onSubmit(): void; onAddShot(velocityFps: null): void };

const KeyGrid = memo(({ onEdit, onSubmit, onAddShot }: GridProps): ReactNode => {
  const { decimalSeparator } = useUnits();
  return (
    <View className="flex-row gap-1">
      <View className="flex-[3] gap-1">
        {["123", "456", "789", `${decimalSeparator}0`].map((characters) => (
          <View key={characters} className="flex-row gap-1">
            {[...characters].map((character) => (
              <Key key={character} label={character} onPress={() => onEdit((text) => text + character)} />
            ))}
            {characters.endsWith("0") && (
              <Key label="Erase digit" onPress={() => onEdit((text) => text.slice(0, -1))}>
                <Icon name="backspace" size={28} />
              </Key>
            )}
          </View>
        ))}
      </View>
      <View className="flex-1 gap-1">
        <Key label="Shot without reading" className="grow p-1" onPress={() => onAddShot(null)}>
          <AppText size="help" className="text-center uppercase">
            Shot without reading
          </AppText>
        </Key>
        <Key label="Add shot" className="grow-[4] bg-foreground" onPress={onSubmit}>
          <AppText size="input" tone="inverse" className="text-center uppercase">
            {"Add\nshot"}
          </AppText>
        </Key>
      </View>
    </View>
  );
});

type Props = {
  stringId: string;
  /** Returns false when the shot was not saved, which keeps the typed text. */
  onAddShot(velocityFps: number | null): boolean;
  onDraftChange(hasDraft: boolean): void;
};

export const VelocityKeypad = memo(({ stringId, onAddShot, onDraftChange }: Props): ReactNode => {
  const { decimalSeparator, getUnit } = useUnits();
  const unit = getUnit("velocity");
  const placeholder = useLogbookQuery(
    (logbook) => {
      const shots = logbook.listChildRows("shots", stringId);
      const shotIndex = findTypedShotIndex(shots);
      return shotIndex < shots.length ? `Velocity of shot ${shotIndex + 1}` : "Velocity";
    },
    [stringId],
  );
  const [{ text, error }, setEntry] = useState<{ text: string; error?: string }>({ text: "" });
  // The keys read the text through a ref, so that a key press does not render the grid.
  const textRef = useRef("");

  const editText = useCallback((edit: (text: string) => string): void => {
    textRef.current = edit(textRef.current);
    setEntry({ text: textRef.current });
  }, []);

  const hasDraft = text !== "";
  useEffect(() => {
    onDraftChange(hasDraft);
    return () => onDraftChange(false);
  }, [hasDraft, onDraftChange]);

  const submitText = useCallback((): void => {
    const result = parseNumber(textRef.current, { ...VELOCITY_RULES, unit, decimalSeparator });
    if (!result.isValid || result.value === null)
      setEntry({ text: textRef.current, error: result.isValid ? "Type a velocity first." : result.message });
    else if (onAddShot(result.value)) editText(() => "");
  }, [decimalSeparator, editText, onAddShot, unit]);

  return (
    <View className="gap-1">
      {error !== undefined && <ErrorText aria-live="assertive">{error}</ErrorText>}
      <PromptInput
        label="Velocity"
        placeholder={placeholder}
        value={text}
        onChangeText={(nextText) => editText(() => nextText)}
        onSubmitEditing={submitText}
        blurOnSubmit={false}
        showSoftInputOnFocus={false}
        suffix={<AppText tone="secondary">{unit.symbol}</AppText>}
      />
      <KeyGrid onEdit={editText} onSubmit={submitText} onAddShot={onAddShot} />
    </View>
  );
});
