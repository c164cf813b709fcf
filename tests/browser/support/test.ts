import { join } from 'node:path';
import { launchChromium } from '@island-ride/dev/server/chromium';
import { expect, test as base } from 'vitest';
import { ROOT } from '../../support/build';
import { worldForTest } from '../../support/test';
import { openTab } from './tab';

/** A test's page closes before optimising its scripts, or collecting in parallel, has paid off. */
const SHORT_LIVED = '--js-flags=--no-opt --no-maglev --single-threaded-gc';

/** The production web client in Chromium, against a real server. */
export const test = base.extend({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium([SHORT_LIVED]);
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  /** Override it for a world with other ports or settings. */
  worldOptions: {},

  /** With no GPU, MapLibre takes a third of a test's time. Without WebGL the app draws a plain map. */
  hasWebGl: false,

  world: async ({ worldOptions }, provide) =>
    provide(
      await worldForTest({ ticking: true, webClient: join(ROOT, 'app/dist'), ...worldOptions }),
    ),

  open: async ({ browser, world, hasWebGl, task }, provide) => {
    const tabs = [];
    await provide(async (options) => {
      const tab = await openTab(browser, world.url, { hasWebGl, ...options });
      tabs.push(tab);
      return tab;
    });
    const complaints = tabs.flatMap((tab) => tab.complaints);
    for (const [index, { page, context }] of tabs.entries()) {
      if (task.result?.state === 'fail')
        await page.screenshot({ path: join(ROOT, 'screens', `failed-${index}.png`) });
      await context.close();
    }
    expect(complaints).toEqual([]);
  },
});
