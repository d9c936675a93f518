import { listFilterOptions, type FactoryLoadFilters } from "@cloverleaf/core/catalogue";
import { formatCount, joinMetadata } from "@cloverleaf/core/units";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { CollapsibleSection, RadioInput, SelectInput, type SelectOption } from "../../../components";
import { GUN_TYPE_LABELS, GUN_TYPE_OPTIONS } from "../gear-text";

const TYPE_OPTIONS = [{ value: "" as const, label: "All" }, ...GUN_TYPE_OPTIONS];

type InputProps = { filters: FactoryLoadFilters; onChange(filters: FactoryLoadFilters): void };

const FilterInputs = memo(({ filters, onChange }: InputProps): ReactNode => {
  const listOptions = (field: "maker" | "caliber"): SelectOption[] =>
    listFilterOptions(field, filters).map(({ value, loadCount }) => ({
      id: value,
      title: value,
      quantity: formatCount(loadCount, "load"),
    }));
  // A maker or caliber with no load of the new type is dropped, since its input could no longer show it.
  const selectType = (type: FactoryLoadFilters["type"]): void =>
    onChange(
      !type || listFilterOptions("type", filters).some(({ value }) => value === type) ? { ...filters, type } : { type },
    );
  return (
    <>
      <RadioInput
        label="Type"
        options={TYPE_OPTIONS}
        value={filters.type ?? ""}
        onChange={(type) => selectType(type || null)}
      />
      <SelectInput
        label="Maker"
        blankLabel="Any"
        options={listOptions("maker")}
        value={filters.maker}
        onChange={(maker) => onChange({ ...filters, maker })}
      />
      <SelectInput
        label="Caliber"
        blankLabel="Any"
        options={listOptions("caliber")}
        value={filters.caliber}
        onChange={(caliber) => onChange({ ...filters, caliber })}
      />
    </>
  );
});

export const CatalogueFilters = ({ filters, loadCount, onChange }: InputProps & { loadCount: number }): ReactNode => (
  <View className="px-4">
    <CollapsibleSection
      title="Filters"
      summary={joinMetadata([
        formatCount(loadCount, "load"),
        filters.type && GUN_TYPE_LABELS[filters.type],
        filters.maker,
        filters.caliber,
      ])}
    >
      <FilterInputs filters={filters} onChange={onChange} />
    </CollapsibleSection>
  </View>
);
