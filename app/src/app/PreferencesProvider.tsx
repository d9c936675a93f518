import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import { StatusBar } from "expo-status-bar";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { THEME_PREFERENCE, UNITS_PREFERENCE, UnitsContext, useDeviceValue, useServices } from "../hooks";
import { createTheme, ThemeContext } from "../theme";

export const PreferencesProvider = ({ children }: PropsWithChildren): ReactNode => {
  const { locale, fontScale } = useServices();
  const [themeName] = useDeviceValue(THEME_PREFERENCE);
  const [unitPreferences] = useDeviceValue(UNITS_PREFERENCE);
  const theme = useMemo(() => {
    const baseTheme = createTheme(themeName, fontScale);
    return { ...baseTheme, textStyles: StyleSheet.create(baseTheme.textStyles) };
  }, [themeName, fontScale]);
  const units = useMemo(
    () =>
      createUnitFormatter(
        unitPreferences ?? (locale.isMetric ? METRIC_UNITS : IMPERIAL_UNITS),
        locale.decimalSeparator,
      ),
    [unitPreferences, locale],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <UnitsContext value={units}>{children}</UnitsContext>
    </ThemeContext>
  );
};
