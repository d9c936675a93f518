export * from "./device-scan";
