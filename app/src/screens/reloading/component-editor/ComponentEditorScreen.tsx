import type { ReactNode } from "react";
import { RecordEditor } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";
import { COMPONENT_FORMS, componentForm } from "../forms/component-form";

export const ComponentEditorScreen = ({ route }: ScreenProps<"ComponentEditor">): ReactNode => {
  const { componentId } = route.params;
  const component = useRow("components", componentId);
  return (
    <RecordEditor
      form={component ? COMPONENT_FORMS[component.kind] : componentForm}
      rowId={componentId}
      canDelete={false}
    />
  );
};
