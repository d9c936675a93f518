export const FONT_FAMILY = "VT323_400Regular";
/** Advance width of every VT323 glyph, as a fraction of the font size. */
export const GLYPH_WIDTH_RATIO = 0.4;

export const THEME_NAMES = ["phosphor", "daylight"] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export type Palette = Record<
  "background" | "foreground" | "textSecondary" | "surface" | "outline" | "textPlaceholder",
  string
>;

const PALETTES: Record<ThemeName, Palette> = {
  phosphor: {
    background: "#0a0a0a",
    foreground: "#00ff00",
    textSecondary: "#00aa00",
    surface: "#003300",
    outline: "#007400",
    textPlaceholder: "#8a8a8a",
  },
  daylight: {
    background: "#f4f4ec",
    foreground: "#0a0a0a",
    textSecondary: "#3d4a3d",
    surface: "#d5dacb",
    outline: "#838c7e",
    textPlaceholder: "#666666",
  },
};

/** Markers on photos ignore the theme, and their outline keeps them visible on any paper. */
export const PHOTO_MARKER_COLORS = { stroke: "#00ff00", selected: "#ffffff", outline: "#0a0a0a" } as const;

const FONT_SIZES = { help: 16, body: 20, input: 24, title: 30, key: 42 } as const;
export type TextSize = keyof typeof FONT_SIZES;

export type Theme = {
  isDark: boolean;
  colors: Palette;
  textStyles: Record<TextSize, { fontFamily: string; fontSize: number; lineHeight: number }>;
};

export const createTheme = (name: ThemeName, fontScale: number): Theme => ({
  isDark: name === "phosphor",
  colors: PALETTES[name],
  textStyles: Object.fromEntries(
    Object.entries(FONT_SIZES).map(([size, baseSize]) => {
      const fontSize = Math.round(baseSize * fontScale);
      return [size, { fontFamily: FONT_FAMILY, fontSize, lineHeight: fontSize + 2 }];
    }),
  ) as Theme["textStyles"],
});
