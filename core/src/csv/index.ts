export * from "./columns";
export * from "./csv-text";
