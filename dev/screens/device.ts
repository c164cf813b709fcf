import { setTimeout as sleep } from 'node:timers/promises';
import type { Point } from '@island-ride/core/places';
import type { Browser, Page, Request } from 'playwright-core';
import type { Person } from '../server/people';
import { controlOn, signedInAs } from './browsing';
import type { DemoIsland } from './island';
import { changeNetwork, prepareNetwork, type State } from './network';
import { USUAL, type View } from './views';

const LANGUAGE_NAMES = { en: 'English', es: 'Español' };
const PATIENCE = 30_000;

/** One person's browser. */
export interface Device {
  page: Page;
  /** Errors that the page has logged or thrown. */
  errors: string[];
  /** Opens a path under `/app`, without loading the app again. */
  go: (path: string) => Promise<void>;
  tap: (...names: (string | RegExp)[]) => Promise<void>;
  /** Changes how the open screen is seen, and waits until it is drawn. */
  show: (view: View) => Promise<void>;
  setState: (state: State | undefined) => Promise<void>;
}

/** Runs in the page. A skeleton is the one progress bar with no drawing in it. */
function isDrawn(keepsSkeletons: boolean): boolean {
  const skeletons = keepsSkeletons ? '' : ', [role=progressbar]:not(:has(svg))';
  const waiting = document.querySelectorAll(`[aria-busy=true]${skeletons}`);
  return (
    document.querySelector('[role=main]') !== null &&
    !document.title.startsWith('Loading') &&
    ![...waiting].some((element) => element.checkVisibility()) &&
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight,
    )
  );
}

export async function openDevice(
  browser: Browser,
  island: DemoIsland,
  { person, place, state }: { person?: Person; place: Point; state?: State },
): Promise<Device> {
  const page = await browser.newPage({
    viewport: USUAL.viewport,
    permissions: ['geolocation'],
    geolocation: { latitude: place.lat, longitude: place.lon },
    serviceWorkers: 'block',
    reducedMotion: 'reduce',
    storageState: person && signedInAs(person, island.url),
  });
  page.setDefaultTimeout(PATIENCE);
  // The clock all but stands still. The app tells one answer from the next by their times.
  await page.addInitScript(`{ let now = ${island.now().getTime()}; Date.now = () => now += 0.01 }`);
  await prepareNetwork(page, state);

  const errors: string[] = [];
  page.on('pageerror', ({ message }) => errors.push(message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const unanswered = new Set<Request>();
  page.on('request', (request) => !request.url().includes('/map/') && unanswered.add(request));
  page.on('response', (response) => unanswered.delete(response.request()));
  page.on('requestfailed', (request) => unanswered.delete(request));

  /** Twice running, since an answer often sets off the next request. */
  async function settle(): Promise<void> {
    const deadline = performance.now() + PATIENCE;
    for (let calm = 0; calm < 2;) {
      if (performance.now() > deadline) throw new Error('The screen never finished loading');
      await sleep(40);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      calm =
        (await page.evaluate(isDrawn, state === 'loading')) && unanswered.size === 0 ? calm + 1 : 0;
    }
  }

  async function go(path: string): Promise<void> {
    await page.evaluate((address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
    await settle();
  }

  async function tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await controlOn(page, name).click();
  }

  let { language: spoken } = USUAL;
  async function change({ viewport, colorScheme, textSize, language }: View): Promise<void> {
    if (language !== spoken) {
      spoken = language;
      await changeNetwork(page, { sparesProfile: true });
      if (person) await person.api.accounts.editProfile({ language });
      else await go('ride').then(() => tap(LANGUAGE_NAMES[language]));
      await page.locator(`html[lang=${language}]`).waitFor();
      await changeNetwork(page, { sparesProfile: false });
    }
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate((size) => {
      document.documentElement.style.fontSize = size;
      dispatchEvent(new Event('resize'));
    }, textSize);
  }

  await page.goto(`${island.url}/app/bookings`);
  await settle();
  return {
    page,
    errors,
    tap,
    go,
    async show(view) {
      await change(view);
      await settle();
    },
    async setState(next) {
      await settle();
      await changeNetwork(page, { state: next });
      await settle();
    },
  };
}
