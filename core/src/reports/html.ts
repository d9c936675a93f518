/** Markup that is safe to embed. Only the `html` tag creates it. */
export type Html = { readonly markup: string };

type Content = Html | string | number | false | null | undefined | readonly Content[];

const renderContent = (content: Content): string => {
  if (content === false || content == null) return "";
  if (typeof content !== "object")
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return "markup" in content ? content.markup : content.map(renderContent).join("");
};

/** Template tag that escapes every interpolated string. Attribute values must be quoted. */
export const html = (literals: TemplateStringsArray, ...contents: readonly Content[]): Html => ({
  markup: literals.reduce((markup, literal, index) => markup + renderContent(contents[index - 1]) + literal),
});
