export * from "./app-lock";
