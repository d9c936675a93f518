import { DEGREES_PER_CLOCK_HOUR, formatClockDirection } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { HelpText } from "../app-text/HelpText";
import { FieldFrame } from "../field-frame/FieldFrame";
import { Icon } from "../icon/Icon";
import { PromptButton } from "../prompt-input/PromptButton";

const HOURS = [12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const BUTTON_SIZE = 48;
/** The smallest radius at which neighbouring buttons do not overlap. */
const RADIUS = 134;
const LABEL = "Wind from";

type Props = { windDirDeg: number | null | undefined; onChange(windDirDeg: number | null): void };

/** Enters the wind's origin on a clock face. Pressing the chosen hour clears it. */
export const WindClock = ({ windDirDeg, onChange }: Props): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const directionText = windDirDeg == null ? undefined : formatClockDirection(windDirDeg);
  return (
    <FieldFrame label={LABEL}>
      <PromptButton label={LABEL} text={directionText} onPress={() => setIsOpen(!isOpen)} />
      {isOpen && (
        <View
          role="radiogroup"
          aria-label="Wind direction"
          className="mt-2 items-center justify-center self-center"
          style={{ width: 2 * RADIUS + BUTTON_SIZE, height: 2 * RADIUS + BUTTON_SIZE }}
        >
          <Icon name="arrowUp" size={48} />
          <HelpText>Target at 12</HelpText>
          {HOURS.map((hour, index) => {
            const degrees = index * DEGREES_PER_CLOCK_HOUR;
            const radians = (degrees * Math.PI) / 180;
            const isChecked = formatClockDirection(degrees) === directionText;
            return (
              <Pressable
                key={hour}
                role="radio"
                aria-label={`${hour} o'clock`}
                aria-checked={isChecked}
                onPress={() => {
                  setIsOpen(false);
                  onChange(isChecked ? null : degrees);
                }}
                className={`absolute h-12 w-12 items-center justify-center border-2 border-foreground active:opacity-60 ${isChecked ? "bg-foreground" : ""}`}
                style={{ left: RADIUS * (1 + Math.sin(radians)), top: RADIUS * (1 - Math.cos(radians)) }}
              >
                <AppText size="input" tone={isChecked ? "inverse" : "primary"}>
                  {hour}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      )}
    </FieldFrame>
  );
};
