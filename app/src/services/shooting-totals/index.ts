export * from "./periods";
export * from "./shooting-totals";
