import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { createTheme, GLYPH_WIDTH_RATIO, type TextSize, type Theme } from "./theme";

export const ThemeContext = createContext(createTheme("phosphor", 1));

export const useTheme = (): Theme => use(ThemeContext);

/** Returns the rendered width of one character of `size`, the system's text scale included. */
export const useGlyphWidth = (size: TextSize): number =>
  useTheme().textStyles[size].fontSize * useWindowDimensions().fontScale * GLYPH_WIDTH_RATIO;
