export * from "./hit-pairing";
