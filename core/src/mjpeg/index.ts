export * from "./frame-extractor";
