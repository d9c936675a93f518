import fc from "fast-check";
import { html } from "./html";

test("nests markup and leaves out empty content", () => {
  expect(html`<b>${[html`<i>${0}</i>`, false, null, "a<b"]}</b>`.markup).toBe("<b><i>0</i>a&#60;b</b>");
});

test("any interpolated text stays text", () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const { markup } = html`${text}`;
      expect(markup).not.toMatch(/[<>"']/);
      expect(markup.replace(/&#(\d+);/g, (_match, code) => String.fromCharCode(code))).toBe(text);
    }),
    { seed: 1 },
  );
});
