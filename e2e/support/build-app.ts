import { runExpo } from "../../dev/src/expo-cli";

/** Exports the development entry point for the browser. `E2E_SKIP_BUILD=1` reuses the previous export. */
export default async function buildApp() {
  if (process.env.E2E_SKIP_BUILD) return;
  const exitCode = await runExpo(["export", "--platform", "web", "--no-minify"]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
