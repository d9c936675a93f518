import type { ListedTableName, Row } from "@cloverleaf/core/schema";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { useFormRow, useSession, useStagedRows } from "../../hooks";
import { IconButton } from "../button/IconButton";
import { FieldFrame, type FieldFrameProps } from "../field-frame/FieldFrame";
import type { CardContent } from "../list-card/ListCard";
import { PromptButton } from "../prompt-input/PromptButton";
import { getRecordName, type RecordForm } from "../record-editor/record-form";
import { RecordEditor } from "../record-editor/RecordEditor";
import { ScreenModal } from "../screen-modal/ScreenModal";
import { RecordChoices } from "./RecordChoices";

export type RecordPickerProps<Table extends ListedTableName, NewValues extends FieldValues> = FieldFrameProps & {
  /** Names the table to choose from, and creates a record inline. */
  form: RecordForm<Table, NewValues>;
  newRecordValues?: Partial<NoInfer<NewValues>>;
  value: string | null | undefined;
  onChange(rowId: string | null): void;
  filterRow?(row: Row<Table>): boolean;
  getMetadata?(row: Row<Table>): CardContent["metadata"];
};

export const RecordPicker = <Table extends ListedTableName, NewValues extends FieldValues>({
  form,
  newRecordValues,
  value,
  onChange,
  filterRow,
  getMetadata,
  ...frameProps
}: RecordPickerProps<Table, NewValues>): ReactNode => {
  const [openView, setOpenView] = useState<"choices" | "editor" | null>(null);
  const selectedRow = useFormRow(form.table, value);
  const { store } = useSession();
  const stagedRows = useStagedRows(form.table);
  const openChoices = (): void => {
    const hasChoices = [...stagedRows, ...store.listRows(form.table)].some((row) => filterRow?.(row) ?? true);
    setOpenView(hasChoices || selectedRow ? "choices" : "editor");
  };
  const openEditor = (): void => {
    Keyboard.dismiss();
    setOpenView("editor");
  };
  const selectRow = (rowId: string | null): void => {
    setOpenView(null);
    onChange(rowId);
  };

  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row items-end gap-2">
        <PromptButton label={frameProps.label} text={selectedRow && getRecordName(selectedRow)} onPress={openChoices} />
        <IconButton hasBorder icon="plus" label={`New ${form.noun}`} onPress={openEditor} />
      </View>
      {openView && (
        <ScreenModal label={frameProps.label} onClose={() => setOpenView(null)}>
          {openView === "editor" ? (
            <RecordEditor form={form} initialValues={newRecordValues} onSaved={selectRow} />
          ) : (
            <RecordChoices
              table={form.table}
              noun={form.noun}
              selectedId={selectedRow?.id}
              canClear={!frameProps.isRequired}
              filterRow={filterRow}
              getMetadata={getMetadata}
              onSelect={selectRow}
              onCreate={openEditor}
            />
          )}
        </ScreenModal>
      )}
    </FieldFrame>
  );
};
