import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { CollapsibleSection, SelectInput, sortByName } from "../../../components";
import { useLogbookQuery } from "../../../hooks";
import type { TripFilters } from "./trip-filters";

const FILTER_INPUTS = [
  { field: "rangeId", table: "ranges", label: "Range" },
  { field: "gunId", table: "guns", label: "Gun" },
  { field: "ammoId", table: "ammo", label: "Ammo" },
] as const;

type Props = { filters: TripFilters; onChange(filters: TripFilters): void };

export const TripFilterSection = ({ filters, onChange }: Props): ReactNode => {
  const inputs = useLogbookQuery(
    (logbook) =>
      FILTER_INPUTS.map(({ field, table, label }) => ({
        field,
        label,
        options: [...sortByName(logbook.listRows(table)), ...logbook.listArchivedRows(table)].map((row) => ({
          id: row.id,
          title: row.name,
          metadata: ["lot" in row && row.lot && `Lot ${row.lot}`, logbook.isDeleted(table, row.id) && "Deleted"],
        })),
      })),
    [],
  );
  return (
    <CollapsibleSection
      title="Filters"
      summary={joinMetadata(inputs.map(({ field, options }) => options.find(({ id }) => id === filters[field])?.title))}
    >
      {inputs.map(({ field, ...inputProps }) => (
        <SelectInput
          key={field}
          {...inputProps}
          blankLabel="Any"
          value={filters[field]}
          onChange={(rowId) => onChange({ ...filters, [field]: rowId })}
        />
      ))}
    </CollapsibleSection>
  );
};
