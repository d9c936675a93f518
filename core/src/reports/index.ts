export * from "./document";
export * from "./dope-card";
export * from "./dope-table";
export * from "./html";
