import { createTheme, THEME_NAMES } from "./theme";

/** Relative luminance, as WCAG 2 defines it. */
const computeLuminance = (hexColor) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

// axe checks the contrast of text only.
test.each(THEME_NAMES)("an idle border in %s contrasts with the background and with a focused border", (name) => {
  const { outline, background, foreground } = createTheme(name, 1).colors;
  expect(computeContrast(outline, background)).toBeGreaterThanOrEqual(3);
  expect(computeContrast(outline, foreground)).toBeGreaterThanOrEqual(3);
});
