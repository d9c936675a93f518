export * from "./image";
export * from "./holes/detect-holes";
export * from "./hits/hit-detector";
