import type { Row } from "@cloverleaf/core/schema";
import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { HelpText, Section, ValueRow } from "../../../components";
import { useLogbookQuery, useRow } from "../../../hooks";
import { getHandloadCost, getInventory, getStockCapacity } from "../../../services/inventory";
import { useCostFormatter } from "../useCostFormatter";

type Props = { recipe: Row<"recipes"> };

export const RecipeStock = ({ recipe }: Props): ReactNode => {
  const formatCost = useCostFormatter();
  const { cost, capacity, caseCount } = useLogbookQuery(
    (logbook) => {
      const inventory = getInventory(logbook);
      return {
        cost: getHandloadCost(logbook, recipe, inventory),
        capacity: getStockCapacity(logbook, recipe, inventory),
        caseCount: inventory.get(recipe.brassId ?? "")?.quantity ?? Infinity,
      };
    },
    [recipe],
  );
  const limitingComponent = useRow("components", capacity?.limitingItemId);
  const hints = [
    (cost?.isPartial ?? true) && "The full cost needs a charge and a price for powder, primer and bullet.",
    (capacity?.isPartial ?? true) && "Only components with a count or purchase limit the rounds.",
    capacity && caseCount < capacity.roundCount && `You have brass for ${formatCount(caseCount, "round")} at a time.`,
  ].filter(Boolean);

  return (
    <Section title="Cost and stock" isCompact>
      <ValueRow label="Cost per round" value={formatCost(cost)} />
      <ValueRow
        label="Stock allows"
        value={capacity && `${capacity.isPartial ? "at most " : ""}${formatCount(capacity.roundCount, "round")}`}
      />
      {limitingComponent && <ValueRow label="Runs out first" value={limitingComponent.name} />}
      {hints.length > 0 && <HelpText>{hints.join(" ")}</HelpText>}
    </Section>
  );
};
