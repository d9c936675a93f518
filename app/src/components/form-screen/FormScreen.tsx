import { useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { useFormState, useWatch, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { EditorContext, useDiscardGuard, type Editor } from "../../hooks";
import { pickChangedValues } from "../../validation/changed-values";
import { Button, type ButtonAction } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { InvalidFieldsContext } from "../field-frame/FieldFrame";
import { Screen } from "../screen/Screen";

/** Time for the error lines to render and for their sections to expand. */
const ERROR_LAYOUT_DELAY_MS = 100;

type Props<Values extends FieldValues> = PropsWithChildren<{
  title: string;
  editor: Editor<Values>;
  saveLabel: string;
  /** Receives valid values. Call `allowLeaving` before navigating away, or "Discard changes?" appears. */
  onSave(values: Values, allowLeaving: () => void): void | Promise<void>;
  secondaryAction?: ButtonAction;
  /** Rendered after the fields, for controls that leave the form, such as a `DangerZone`. */
  renderEnd?(allowLeaving: () => void): ReactNode;
}>;

const measureTop = (view: View, container: View): Promise<number> =>
  new Promise((resolve) =>
    view.measureLayout(
      container,
      (_left, top) => resolve(top),
      () => resolve(0),
    ),
  );

/** A form with a fixed Save bar. It scrolls to the first error, and asks before discarding changes. */
export const FormScreen = <Values extends FieldValues>({
  title,
  editor,
  saveLabel,
  onSave,
  secondaryAction,
  renderEnd,
  children,
}: Props<Values>): ReactNode => {
  const { form, control } = editor;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isSaved = useRef(false);
  const [invalidFields] = useState(() => new Set<View>());
  const { isSubmitting, defaultValues = {} } = useFormState({ control });
  const hasChanges = useWatch({
    control,
    compute: (values: Values) => Object.keys(pickChangedValues(values, defaultValues)).length > 0,
  });
  const releaseGuard = useDiscardGuard(hasChanges || editor.stagedRecords.length > 0);

  const allowLeaving = (): void => {
    isSaved.current = true;
    releaseGuard();
  };

  const scrollToFirstError = async (): Promise<void> => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    const tops = await Promise.all([...invalidFields].map((field) => measureTop(field, content)));
    scrollRef.current?.scrollTo({ y: Math.min(...tops) });
  };

  const submit = form.handleSubmit(
    // A second tap during the closing transition must not save again.
    (values) => (isSaved.current ? undefined : onSave(values, allowLeaving)),
    () => void setTimeout(scrollToFirstError, ERROR_LAYOUT_DELAY_MS),
  );

  const footer = (
    <ButtonRow>
      {secondaryAction && <Button {...secondaryAction} isDisabled={isSubmitting} />}
      <Button variant="primary" label={saveLabel} isDisabled={isSubmitting} onPress={submit} />
    </ButtonRow>
  );

  return (
    <Screen title={title} hasSyncBadge={false} scrollRef={scrollRef} footer={footer}>
      <View ref={contentRef} collapsable={false} className="gap-7">
        <EditorContext value={editor}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </EditorContext>
        {renderEnd?.(allowLeaving)}
      </View>
    </Screen>
  );
};
