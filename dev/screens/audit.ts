/// <reference lib="dom" />
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@island-ride/core/time';
import type axe from 'axe-core';
import type { Page } from 'playwright-core';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
async function findViolations(runOnly: string[]): Promise<string[]> {
  const { violations } = await (Reflect.get(window, 'axe') as typeof axe).run({
    runOnly,
    resultTypes: ['violations'],
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Runs in the page. */
function findPoorControls(): string[] {
  const problems = [];
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map(
    (role) => `[role=${role}]`,
  );
  for (const control of document.querySelectorAll(
    `a[href], button, input, textarea, select, summary, ${roles.join()}`,
  )) {
    if (!control.checkVisibility({ visibilityProperty: true })) continue;
    const name = control.getAttribute('aria-label') ?? control.textContent.trim();
    const { width, height } = control.getBoundingClientRect();
    if (!name) problems.push(`no label: ${control.outerHTML.slice(0, 200)}`);
    if (Math.min(width, height) < 44) problems.push(`"${name}" is only ${width} × ${height}`);
  }
  return problems;
}

/** Now and then a run never answers, and that copy of axe then refuses another. */
async function violationsOn(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE);
  const givingUp = setTimeout(30 * SECOND, null, { ref: false });
  const found = await Promise.race([page.evaluate(findViolations, WCAG_AA), givingUp]);
  if (found) return found;
  await page.evaluate(AXE);
  return page.evaluate(findViolations, WCAG_AA);
}

/** WCAG 2.2 AA violations, unlabelled controls and touch targets under 44 pt on the current screen. */
export async function accessProblems(page: Page): Promise<string[]> {
  return [...(await violationsOn(page)), ...(await page.evaluate(findPoorControls))];
}
