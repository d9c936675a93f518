import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { closeDialog, useHardwareBack, type DialogOptions } from "../../hooks";
import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";

const cancelDialog = (): void => closeDialog(false);

/** Drawn by `WindowRoot`; open it with `showDialog`. */
export const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
}: DialogOptions): ReactNode => {
  useHardwareBack(cancelDialog);

  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim p-6">
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="max-h-[85%] w-full max-w-md gap-4 border-2 border-foreground bg-background p-4"
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-2">
          <AppText role="heading" aria-level={2} size="title">
            {title}
          </AppText>
          {message ? <AppText>{message}</AppText> : null}
        </ScrollView>
        <ButtonRow>
          {cancelLabel !== null && <Button label={cancelLabel} onPress={cancelDialog} />}
          <Button
            variant={isDestructive ? "destructive" : "primary"}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
        </ButtonRow>
      </View>
    </View>
  );
};
