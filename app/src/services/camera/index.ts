export * from "./camera-address";
export * from "./camera-messages";
export * from "./saved-camera";
export * from "./target-camera";
