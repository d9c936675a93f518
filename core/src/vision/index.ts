export * from "./image";
export * from "./holes/detect-holes";
