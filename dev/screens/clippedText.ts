import type { Page } from 'playwright-core';

/** Runs in the page. */
function findClippedText(): string[] {
  const problems = new Set<string>();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const holder = text.parentElement;
    if (!holder?.checkVisibility() || holder.closest('svg, [aria-hidden=true]')) continue;

    let frame = holder;
    while (frame.parentElement && getComputedStyle(frame).overflowX === 'visible') {
      frame = frame.parentElement;
    }
    const { overflowX, textOverflow } = getComputedStyle(frame);
    const sentence = text.textContent ?? '';
    // A row that scrolls sideways, and a sentence that ends in "…", are cut on purpose.
    if (overflowX === 'auto' || (textOverflow === 'ellipsis' && sentence.includes(' '))) continue;

    const { left, right } = frame.getBoundingClientRect();
    for (const { 0: word, index } of sentence.matchAll(/[^\s/–-]+/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const parts = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (parts.some((part) => part.left < left - 1 || part.right > right + 1))
        problems.add(`"${word}" is cut off`);
      else if (parts.length > 1 && !word.includes('@'))
        problems.add(`"${word}" is split over two lines`);
    }
  }
  return [...problems];
}

/** Words that run off the side of the screen or of their box, or that are too wide for their line. */
export function clippedText(page: Page): Promise<string[]> {
  return page.evaluate(findClippedText);
}
