import { Command } from "commander";
import { USER_COMMANDS } from "./admin/user-commands";
import { formatUserTable } from "./admin/user-table";
import { parseEnvironment } from "./environment";
import { reportFatalError } from "./fatal-error";
import { openPostgresStore } from "./store/postgres/postgres-store";
import type { AccountStore } from "./store/server-store";

const HELP_FOOTER = `
DATABASE_URL names the database. create-user and reset-password read the
password from a hidden prompt, or from the first line of standard input.`;

const runCommand = async (command: (store: AccountStore) => Promise<string>): Promise<void> => {
  const store = await openPostgresStore(parseEnvironment(process.env).DATABASE_URL);
  console.log(await command(store).finally(() => store.close()));
};

const program = new Command("npm run admin --")
  .description("Manage the accounts of a Cloverleaf server.")
  .addHelpText("afterAll", HELP_FOOTER)
  .showHelpAfterError("Run with --help for usage.");

program
  .command("list-users")
  .description("list the accounts with their status and storage")
  .action(() => runCommand(async (store) => formatUserTable(await store.listUsers())));

for (const { name, description, run } of USER_COMMANDS) {
  program
    .command(name)
    .description(description)
    .argument("<email>", "the account's email, in any case")
    .action((email: string) => runCommand((store) => run(store, email)));
}

program.parseAsync().catch(reportFatalError);
