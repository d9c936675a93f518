export * from "./athlon-frames";
export * from "./athlon-messages";
export * from "./blipr";
export * from "./fx";
export * from "./kestrel";
