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

export function signedInAs(
  { token, api: _api, ...user }: Person,
  origin: string,
): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'token', value: token },
    { name: 'user', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
