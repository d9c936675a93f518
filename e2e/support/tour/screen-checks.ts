import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** A longer word, such as an address, may break across lines. */
const MAX_UNBROKEN_WORD_LENGTH = 13;

export const listAxeViolations = async (page: Page) => {
  // Legacy mode runs in the page itself instead of opening a second one for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules("region") // Its impact is moderate, and it inspects every element.
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `axe ${id} on ${nodes.length}: ${nodes[0].html} ${nodes[0].failureSummary}`);
};

/** Lists words that cross the side of an enclosing box or break across lines, and short input text that is cut off. */
export const listTextOverflows = (page: Page) =>
  page.evaluate((maxWordLength) => {
    const problems: string[] = [];
    const isShown = (element: Element) =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]");
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!isShown(node.parentElement) || getComputedStyle(node.parentElement).textOverflow === "ellipsis") continue;
      let [minLeft, maxRight] = [0, innerWidth];
      for (let element = node.parentElement; element; element = element.parentElement) {
        const { left, right, width } = element.getBoundingClientRect();
        if (width > 0) [minLeft, maxRight] = [Math.max(minLeft, left), Math.min(maxRight, right)];
      }
      for (const { 0: word, index } of node.textContent.matchAll(/[^\s/-]+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        if (boxes.some(({ left, right }) => left < minLeft - 1 || right > maxRight + 1))
          problems.push(`"${word}" overflows in "${node.textContent}"`);
        else if (word.length <= maxWordLength && boxes.some(({ top }) => top > boxes[0].top + 1))
          problems.push(`"${word}" breaks across lines in "${node.textContent}"`);
      }
    }
    for (const input of document.querySelectorAll("input")) {
      if (isShown(input) && input.value.length <= maxWordLength && input.scrollWidth > input.clientWidth + 1)
        problems.push(`"${input.value}" is cut off in the input "${input.ariaLabel}"`);
    }
    return problems;
  }, MAX_UNBROKEN_WORD_LENGTH);
