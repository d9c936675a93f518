const path = require("node:path");

/** The variables are set by `ThemeScope`. */
module.exports = {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // In a browser, the default declares 50 unused variables on every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: "transparent",
      background: "var(--background)",
      foreground: "var(--foreground)",
      secondary: "var(--secondary)",
      surface: "var(--surface)",
      placeholder: "var(--placeholder)",
      // Tailwind's base styles colour a browser's input placeholders with this shade.
      gray: { 400: "var(--placeholder)" },
      scrim: "rgba(0, 0, 0, 0.75)",
    },
    extend: { maxWidth: { content: "720px" } },
  },
};
