import type { Page } from 'playwright-core';

/** Runs in the page. */
function findStuntedText(): string[] {
  const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  const [caption, body] = [14 * scale, 18 * scale];
  const problems = [];
  for (const text of document.querySelectorAll('[dir=auto], input, textarea')) {
    // Tab labels, badges and the map's credit have only the room that they are given.
    if (text.closest('[role=tablist], [role=note], [aria-hidden=true]')) continue;
    const size = parseFloat(getComputedStyle(text).fontSize);
    if (text.checkVisibility() && size < (text.matches('[role=heading]') ? body : caption))
      problems.push(`"${text.textContent}" is only ${size} px`);
  }
  return problems;
}

/** Text that has not followed the reader's font size, and headings that are smaller than the body. */
export function stuntedText(page: Page): Promise<string[]> {
  return page.evaluate(findStuntedText);
}
