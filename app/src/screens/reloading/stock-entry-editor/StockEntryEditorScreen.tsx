import type { ReactNode } from "react";
import { MissingRecordScreen, RecordEditor } from "../../../components";
import { useSession, type ScreenProps } from "../../../hooks";
import { getStockItem } from "../../../services/inventory";
import { STOCK_ENTRY_FORMS } from "./stock-entry-form";

export const StockEntryEditorScreen = ({ route }: ScreenProps<"StockEntryEditor">): ReactNode => {
  const { itemId, kind, entryId } = route.params;
  const item = getStockItem(useSession().store, itemId);
  if (!item) return <MissingRecordScreen noun="component" />;
  return (
    <RecordEditor
      form={STOCK_ENTRY_FORMS[kind]}
      rowId={entryId}
      initialValues={{ itemId, unit: item.unit }}
      focusedField={entryId ? undefined : "quantity"}
    />
  );
};
