import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { useFormState, useWatch, type FieldValues } from "react-hook-form";
import { EditorContext, useDiscardGuard, useSettledValue, type Editor } from "../../hooks";
import { pickChangedValues } from "../../services/changed-values";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { getRecordName } from "../record-editor/record-form";
import { Screen } from "../screen/Screen";
import { useErrorScroll } from "./useErrorScroll";

type Props<Values extends FieldValues> = PropsWithChildren<{
  title: string;
  editor: Editor<Values>;
  saveLabel: string;
  /** Receives valid values. Call `allowLeaving` before navigating away, or "Discard changes?" appears. */
  onSave(values: Values, allowLeaving: () => void): void | Promise<void>;
  /** Rendered after the fields, for controls that leave the form, such as a `DangerZone`. */
  renderEnd?(allowLeaving: () => void): ReactNode;
}>;

/** A form with a fixed Save bar. It scrolls to the first error, and asks before discarding changes. */
export const FormScreen = <Values extends FieldValues>({
  title,
  editor,
  saveLabel,
  onSave,
  renderEnd,
  children,
}: Props<Values>): ReactNode => {
  const { form, control } = editor;
  const { scrollRef, renderContent, scrollToFirstError } = useErrorScroll();
  const isSaving = useRef(false);
  const isSaved = useRef(false);
  const { isSubmitting, defaultValues = {} } = useFormState({ control });
  const hasChanges = useWatch({
    control,
    compute: (values: Values) => Object.keys(pickChangedValues(values, defaultValues)).length > 0,
  });
  const stagedNames = editor.stagedRecords.map(({ row }) => getRecordName(row));
  const releaseGuard = useDiscardGuard(
    hasChanges || stagedNames.length > 0,
    stagedNames.length > 0 ? `What you added here is discarded too: ${stagedNames.join(", ")}.` : undefined,
  );

  // An inline editor closes at once and leaves this Save button under the finger that pressed its own.
  const isSettled = useSettledValue(stagedNames.length) === stagedNames.length;

  const allowLeaving = (): void => {
    isSaved.current = true;
    releaseGuard();
  };

  const saveValidValues = form.handleSubmit((values) => onSave(values, allowLeaving));
  const submit = async (): Promise<void> => {
    // A second tap can arrive before the button is disabled, or during the closing transition.
    if (isSaving.current || isSaved.current) return;
    isSaving.current = true;
    await saveValidValues().finally(() => (isSaving.current = false));
    scrollToFirstError();
  };

  const footer = (
    <ButtonRow>
      <Button variant="primary" label={saveLabel} isDisabled={isSubmitting || !isSettled} onPress={submit} />
    </ButtonRow>
  );

  return (
    <Screen title={title} hasSyncBadge={false} scrollRef={scrollRef} footer={footer}>
      {renderContent(
        <>
          <EditorContext value={editor}>{children}</EditorContext>
          {renderEnd?.(allowLeaving)}
        </>,
      )}
    </Screen>
  );
};
