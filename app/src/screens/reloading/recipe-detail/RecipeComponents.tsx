import { COMPONENT_KINDS, STOCK_KIND_TEXTS } from "@cloverleaf/core/inventory";
import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { LinkRow, ValueRow } from "../../../components";
import { useAppNavigation, useLogbookQuery } from "../../../hooks";
import { getHandloadComponents } from "../../../services/reloading";

type Props = { recipe: Row<"recipes"> };

export const RecipeComponents = ({ recipe }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const components = useLogbookQuery((logbook) => getHandloadComponents(logbook, recipe), [recipe]);
  return COMPONENT_KINDS.map((kind) => {
    const { label } = STOCK_KIND_TEXTS[kind];
    const component = components[kind];
    return component ? (
      <LinkRow
        key={kind}
        label={label}
        value={component.name}
        onPress={() => navigation.navigate("ComponentDetail", { componentId: component.id })}
      />
    ) : (
      <ValueRow key={kind} label={label} value={null} />
    );
  });
};
