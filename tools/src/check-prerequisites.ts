/** Fails `npm test` at once, with one sentence, when Chromium or PostgreSQL is missing. */
import { assertBackupPrograms, createTestDatabase } from "@cloverleaf/server/test-support";
import { findChromium } from "./support/chromium";

const checkPrerequisites = async (): Promise<void> => {
  findChromium();
  const database = await createTestDatabase();
  await assertBackupPrograms(database.url).finally(database.drop);
};

checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
