import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

type ServerProcess = {
  url: string;
  pid: number;
  /** Standard output and standard error so far. */
  logLines: string[];
  /** Resolves to the exit code, or to null when the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** The options of `npm start`. */
const NODE_OPTIONS = ["--max-old-space-size=512", "--require", "tsx/cjs"];

export const getNodeArguments = (entryName: string) => [...NODE_OPTIONS, path.join(__dirname, "..", entryName)];

/** Starts the production entry point in its own process, on a free loopback port unless `environment` sets `PORT`. */
export const startServerProcess = (databaseUrl: string, environment: Record<string, string> = {}) =>
  new Promise<ServerProcess>((resolve, reject) => {
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ...environment,
    };
    const child = spawn(process.execPath, getNodeArguments("main.ts"), { env });
    const logLines: string[] = [];
    const exit = once(child, "close");
    void exit.then(() => reject(new Error(`The server exited before listening:\n${logLines.slice(-20).join("\n")}`)));
    const stop = async (signal: NodeJS.Signals = "SIGTERM") => {
      child.kill(signal);
      return (await exit)[0];
    };
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on("line", (line) => {
        logLines.push(line);
        if (!line.includes('"msg":"listening"')) return;
        resolve({ url: `http://127.0.0.1:${JSON.parse(line).port}`, pid: child.pid!, logLines, stop });
      });
    }
  });
