export * from "./theme";
export * from "./ThemeScope";
export * from "./useTheme";
