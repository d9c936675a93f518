export * from "./fetch-weather";
