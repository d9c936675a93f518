import {
  type Change,
  type ChildTableName,
  PARENT_REFERENCES,
  type ParentReference,
  type PartitionedTableName,
  type TableName,
} from "@cloverleaf/core/schema";
import { getOrInsert } from "./maps";

const referencesByTable = new Map<string, readonly ParentReference[]>(Object.entries(PARENT_REFERENCES));

const childTablesByTable = new Map<string, ChildTableName[]>();
for (const [childTable, references] of referencesByTable) {
  for (const { table } of references) {
    getOrInsert(childTablesByTable, table, () => []).push(childTable as ChildTableName);
  }
}

export const PARENT_TABLES = [...childTablesByTable.keys()] as readonly TableName[];

export const getChildTables = (table: string): readonly ChildTableName[] => childTablesByTable.get(table) ?? [];

export const getParentReferences = (table: string): readonly ParentReference[] => referencesByTable.get(table) ?? [];

export const isPartitionedTable = (table: string): table is PartitionedTableName =>
  table === "shots" || table === "impacts";

export const getParentReference = ({ table, payload }: Change): ParentReference | undefined => {
  const references = getParentReferences(table);
  // Runs for every row of a table at launch, where the closure of `find` would double its cost.
  for (let index = 0; index < references.length; index++) {
    if (typeof payload[references[index]!.field] === "string") return references[index];
  }
  return undefined;
};

export const getParentId = (change: Change): string | null => {
  const reference = getParentReference(change);
  return reference ? (change.payload[reference.field] as string) : null;
};
