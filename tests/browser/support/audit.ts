import axe from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
async function findProblems(tags) {
  const { violations } = await globalThis.axe.run({
    runOnly: tags,
    resultTypes: ['violations'],
    preload: false,
  });
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );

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

/** WCAG 2.2 AA violations, unlabelled controls and touch targets under 44 pt on the current screen. */
export async function accessProblems(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return page.evaluate(findProblems, WCAG_AA);
}
