export * from "./fake-bluetooth";
export { splitBytes } from "./fake-peripheral";
