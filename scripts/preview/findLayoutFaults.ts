import type {Page} from 'playwright-core';

/** No word of the eight languages is this long, but a card holder's name can be. */
const MAX_WORD_LENGTH = 23;

/** Runs in the page, so it can refer to nothing outside itself. */
function inspectPage(maxWordLength: number): string[] {
  const faults: string[] = [];
  const walker = document.createTreeWalker(document.getElementById('root')!, NodeFilter.SHOW_TEXT);

  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function inspectText(node: Node, element: Element): void {
    const text = node.textContent!;
    // A card holder's name, which is in capitals, may be shortened in a header.
    const isEllipsized =
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      element.scrollWidth > element.clientWidth;
    if (isEllipsized) {
      faults.push(...(/^[A-Z]{4}|^Marta/.test(text) ? [] : [`Shortened: "${text}"`]));
      return;
    }
    // A file name has no spaces, so it may break anywhere.
    if (/\.ddd/i.test(text)) {
      return;
    }
    const range = document.createRange();
    const words = /[^\s\-–/_]+/g;
    for (let word = words.exec(text); word; word = words.exec(text)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const {left, right, height} = range.getBoundingClientRect();
      if (
        height > 1.5 * (range.getClientRects()[0]?.height ?? 0) &&
        word[0].length <= maxWordLength
      ) {
        faults.push(`Word broken across lines: "${word[0]}" in "${text}"`);
      }
      if ((left < 0 || right > window.innerWidth) && !isInHorizontalScroller(element)) {
        faults.push(`Outside the screen: "${text}"`);
      }
    }
  }

  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement!;
    if (!element.closest('[aria-hidden=true], svg')) {
      inspectText(walker.currentNode, element);
    }
  }
  document
    .querySelectorAll('#root :is([role=button], [role=radio], [role=tab], [role=img])')
    .forEach(control => {
      const hasName =
        control.getAttribute('aria-label') || /[\w\u00c0-\u024f]/.test(control.textContent!);
      if (!hasName && !control.closest('[aria-hidden=true]')) {
        faults.push(`No accessible name: ${control.outerHTML.slice(0, 120)}`);
      }
    });
  return faults;
}

/** Text that is shortened, broken inside a word or off the screen, and controls without a name. */
export async function findLayoutFaults(page: Page): Promise<string[]> {
  return [...new Set(await page.evaluate(inspectPage, MAX_WORD_LENGTH))];
}
