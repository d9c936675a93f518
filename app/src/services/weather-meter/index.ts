export * from "./weather-meter";
