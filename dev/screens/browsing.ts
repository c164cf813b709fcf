import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import type { Person } from '../server/people';

const CONTROL_ROLES = ['tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Where a dialog and the screen under it both have one of this name, it is the dialog's. */
export function controlOn(page: Page, name: string | RegExp): Locator {
  return CONTROL_ROLES.reduce(
    (found, role) => found.or(page.getByRole(role, { name, exact: true })),
    page.getByRole('button', { name, exact: true }),
  ).last();
}

/** What the web client keeps in `localStorage` for someone who is signed in. */
export function sessionOf({ token, api: _api, ...user }: Person): Record<string, string> {
  return { token, user: JSON.stringify(user) };
}

export function signedInAs(person: Person, origin: string): BrowserContextOptions['storageState'] {
  const localStorage = Object.entries(sessionOf(person)).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
