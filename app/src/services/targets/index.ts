export { formatClickCorrection, formatGroupAngle, formatGroupOffset, formatGroupSize } from "@cloverleaf/core/groups";
export * from "./logged-groups";
