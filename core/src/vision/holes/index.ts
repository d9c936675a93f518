// The parts of the detector that its training program shares. The app uses `detectHoles` from the parent directory.
export { packImage } from "../image";
export * from "./blob-proposals";
export * from "./cascade-stages";
export * from "./patch-encoding";
export * from "./patch-symmetries";
export * from "./quantized-network";
