export * from "./camera-address";
export * from "./camera-messages";
export * from "./http-camera";
export * from "./saved-camera";
export * from "./target-camera";
