import type { Change, RowFields, TableName } from "@cloverleaf/core/schema";
import { randomInt, randomLcg, randomNormal } from "d3-random";

export const createList = <Item>(length: number, createItem: (index: number) => Item): Item[] =>
  Array.from({ length }, (_, index) => createItem(index));

export type RowGenerator = {
  changes: Change[];
  drawId(): string;
  drawNormal(mean: number, deviation: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  addRow<Table extends TableName>(table: Table, fields: RowFields<Table>, rowId?: string): string;
};

export const createRowGenerator = (seed: number, firstUpdatedAt: number): RowGenerator => {
  const drawUniform = randomLcg(seed);
  const drawStandardNormal = randomNormal.source(drawUniform)();
  const drawWord = randomInt.source(drawUniform)(2 ** 32);
  const drawId = (): string =>
    createList(4, () => drawWord().toString(16).padStart(8, "0"))
      .join("")
      .replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
  const changes: Change[] = [];
  return {
    changes,
    drawId,
    drawNormal: (mean, deviation) => Math.round((mean + deviation * drawStandardNormal()) * 1e4) / 1e4,
    pickItem: (items) => items[Math.floor(drawUniform() * items.length)]!,
    addRow: (table, fields, rowId = drawId()) => {
      const updatedAt = firstUpdatedAt + changes.length;
      const payload = { ...fields, id: rowId, updatedAt };
      changes.push({
        id: drawId(),
        deviceId: "0123456789ab",
        table,
        rowId,
        op: "insert",
        payload,
        updatedAt,
        baseChangeId: null,
      });
      return rowId;
    },
  };
};
