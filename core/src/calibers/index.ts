export * from "./bullet-diameter";
export * from "./calibers";
export * from "./phrase-index";
export * from "./tokens";
