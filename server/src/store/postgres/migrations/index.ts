import { Migrator, type Migration } from "kysely";
import type { Database } from "../database";
import { initialSchema } from "./0001-initial-schema";
import { mediaHolds } from "./0002-media-holds";

/** Applied in the order of their names. Never edit a released migration; append another. */
const MIGRATIONS: Record<string, Migration> = { "0001-initial-schema": initialSchema, "0002-media-holds": mediaHolds };

/** Applies the pending migrations in one transaction, under a lock that other processes wait for. */
export const migrateDatabase = async (database: Database): Promise<void> => {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
};
