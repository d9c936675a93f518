import { rangeSchema, type RowFields } from "@cloverleaf/core/schema";
import { createUnit } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import {
  Button,
  CollapsibleSection,
  FieldRow,
  HelpText,
  NumberField,
  Section,
  TextField,
  type RecordForm,
} from "../../../components";
import { showToast, useServices, type Editor } from "../../../hooks";

const DEGREES = createUnit("°", 4);

const RangeFields = ({ editor: { control, form } }: { editor: Editor<RowFields<"ranges">> }): ReactNode => {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  const fillCoordinates = async (): Promise<void> => {
    setIsLocating(true);
    const result = await location.getCurrentLocation();
    setIsLocating(false);
    if (result.kind !== "ok")
      return showToast(
        `${result.kind === "permission-denied" ? "Location permission is denied" : "The phone found no location"}. Type the coordinates instead.`,
      );
    form.setValue("lat", result.latitude, { shouldValidate: true });
    form.setValue("lon", result.longitude, { shouldValidate: true });
  };

  return (
    <>
      <Section title="Range">
        <TextField control={control} name="name" label="Name" />
        <TextField control={control} name="notes" label="Notes" multiline />
      </Section>
      <CollapsibleSection title="Coordinates">
        <HelpText>Optional. Coordinates saved here are stored on your server.</HelpText>
        <FieldRow>
          <NumberField control={control} name="lat" label="Latitude" unit={DEGREES} />
          <NumberField control={control} name="lon" label="Longitude" unit={DEGREES} />
        </FieldRow>
        <Button
          label={isLocating ? "Locating..." : "Use my location"}
          isDisabled={isLocating}
          onPress={fillCoordinates}
        />
      </CollapsibleSection>
    </>
  );
};

export const rangeForm: RecordForm<"ranges", RowFields<"ranges">> = {
  table: "ranges",
  noun: "range",
  schema: rangeSchema.omit({ id: true, updatedAt: true }),
  Fields: RangeFields,
};
