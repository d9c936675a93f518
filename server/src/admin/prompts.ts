import promptPassword from "@inquirer/password";
import { createInterface } from "node:readline/promises";
import { text as readText } from "node:stream/consumers";

/** Reads a new password from a hidden prompt on a terminal, else from the first line of standard input. */
export const readNewPassword = async (): Promise<string> => {
  if (!process.stdin.isTTY) return (await readText(process.stdin)).split(/\r?\n/)[0] ?? "";
  const password = await promptPassword({ message: "Password" });
  if (password !== (await promptPassword({ message: "Password again" }))) throw new Error("The passwords differ.");
  return password;
};

/** Asks `question` on a terminal. A script, which has no terminal, is not asked. */
export const confirmAction = async (question: string): Promise<boolean> => {
  if (!process.stdin.isTTY) return true;
  const lineReader = createInterface(process.stdin, process.stdout);
  const answer = await lineReader.question(`${question} [y/N] `).finally(() => lineReader.close());
  return /^y(es)?$/i.test(answer.trim());
};
