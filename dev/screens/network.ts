/// <reference lib="dom" />
import { SERVER_TIME_HEADER } from '@island-ride/core/api';
import { SECOND } from '@island-ride/core/time';
import type { Page } from 'playwright-core';

/**
 * What becomes of the app's calls, named after the state that this puts a screen in: they are never
 * answered, the server fails them, they do not reach it, or every list comes back with no items.
 */
export type State = 'loading' | 'error' | 'offline' | 'empty';

interface Conditions {
  state?: State;
  /** Lets the profile through, which is how the app learns of a new language. */
  sparesProfile?: boolean;
}

/** Runs in the page, before the app. */
function standBetween(start: Conditions & { timeHeader: string; longWait: number }): void {
  const conditions: Conditions = { state: start.state };
  Reflect.set(window, 'conditions', conditions);
  const [ask, wait] = [fetch.bind(window), window.setTimeout.bind(window)];

  window.fetch = async (address, init) => {
    const { state, sparesProfile } = conditions;
    const path = typeof address === 'string' && new URL(address, location.href).pathname;
    if (!state || !path || path.startsWith('/map/')) return ask(address, init);
    if (path === '/me' && sparesProfile) return ask(address, init);
    // The app reads its profile again only once its earlier reads have ended.
    if (state === 'loading') await new Promise((end) => addEventListener('spare', end));
    if (state === 'offline') throw new TypeError('Failed to fetch');
    const headers = { [start.timeHeader]: String(Date.now()) };
    if (state !== 'empty')
      return Response.json({ code: 'INTERNAL', message: '' }, { status: 500, headers });

    const response = await ask(address, init);
    if (!(await response.clone().text()).includes('"items":')) return response;
    const list = (await response.json()) as object;
    return Response.json({ ...list, items: [], nextCursor: null }, { headers });
  };

  // The app would give up on its answers before the last view had been taken.
  if (start.state === 'loading')
    Reflect.set(window, 'setTimeout', (task: () => void, delay = 0) =>
      delay < start.longWait ? wait(task, delay) : 0,
    );
}

export async function prepareNetwork(page: Page, state?: State): Promise<void> {
  const start = { state, timeHeader: SERVER_TIME_HEADER, longWait: 10 * SECOND };
  await page.addInitScript(standBetween, start);
}

export function changeNetwork(page: Page, change: Conditions): Promise<void> {
  return page.evaluate((conditions) => {
    const now = Object.assign(Reflect.get(window, 'conditions') as Conditions, conditions);
    dispatchEvent(new Event(now.sparesProfile ? 'spare' : 'online'));
    // Back in the foreground, the app asks for everything again.
    if (now.state === 'loading' && !now.sparesProfile)
      document.dispatchEvent(new Event('visibilitychange'));
  }, change);
}
