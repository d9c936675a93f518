const path = require("node:path");

/** In a browser, each of these declares its variables on every element. */
const UNUSED_PLUGINS = [
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

/** The variables are set by `ThemeScope`. */
module.exports = {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: {
      transparent: "transparent",
      background: "var(--background)",
      foreground: "var(--foreground)",
      secondary: "var(--secondary)",
      surface: "var(--surface)",
      outline: "var(--outline)",
      placeholder: "var(--placeholder)",
      // Tailwind's base styles colour a browser's input placeholders with this shade.
      gray: { 400: "var(--placeholder)" },
      scrim: "rgba(0, 0, 0, 0.75)",
    },
    extend: { maxWidth: { content: "720px" } },
  },
};
