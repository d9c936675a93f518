import { CALIBERS } from "../calibers";
import type { DragModel, GunType } from "../schema";
import columns from "./load-columns.json";

export type FactoryLoad = Readonly<{
  id: string;
  maker: string;
  line: string;
  bullet: string;
  caliber: string;
  bulletGr: number;
  bulletDiameterIn: number;
  bc: number;
  bcModel: DragModel;
  muzzleVelocityFps: number;
  /** Null where the maker's test barrel is not known. */
  testBarrelIn: number | null;
  type: GunType;
  evidence: "cross-checked" | "single-source";
}>;

/** The distinct `values` of a field and, for each load, the index of its value. */
export type Column<Value> = { values: readonly Value[]; valueIndexes: readonly number[] };

const readColumn = <Value>({ values, valueIndexes }: Column<Value>, loadIndex: number): Value =>
  values[valueIndexes[loadIndex]!]!;

let factoryLoads: readonly FactoryLoad[] | undefined;

/** Returns every load, ordered by caliber as in `CALIBERS`, then by maker, weight and line. */
export const listFactoryLoads = (): readonly FactoryLoad[] =>
  (factoryLoads ??= columns.ids.map((id, loadIndex) => {
    const caliber = CALIBERS[columns.caliberIndexes[loadIndex]!]!;
    return {
      id,
      maker: readColumn(columns.maker, loadIndex),
      line: readColumn(columns.line, loadIndex),
      bullet: readColumn(columns.bullet, loadIndex),
      caliber: caliber.name,
      bulletGr: readColumn(columns.bulletGr, loadIndex),
      bulletDiameterIn: caliber.bulletDiameterIn,
      bc: readColumn(columns.bc, loadIndex),
      bcModel: readColumn(columns.bcModel, loadIndex) as DragModel,
      muzzleVelocityFps: readColumn(columns.muzzleVelocityFps, loadIndex),
      testBarrelIn: readColumn(columns.testBarrelIn, loadIndex),
      type: readColumn(columns.type, loadIndex) as GunType,
      evidence: readColumn(columns.evidence, loadIndex) as FactoryLoad["evidence"],
    };
  }));

export const findFactoryLoad = (id: string): FactoryLoad | null =>
  listFactoryLoads().find((load) => load.id === id) ?? null;

/** Returns a name such as "Hornady Precision Hunter 143 gr ELD-X", without words that `line` and `bullet` repeat. */
export const formatFactoryLoadName = ({ maker, line, bullet, bulletGr }: FactoryLoad): string => {
  if (line.includes(bullet)) return `${maker} ${line} ${bulletGr} gr`;
  return `${maker} ${line} ${bulletGr} gr ${bullet.startsWith(`${line} `) ? bullet.slice(line.length + 1) : bullet}`;
};
