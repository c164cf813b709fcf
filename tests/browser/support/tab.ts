import { join } from 'node:path';
import { accessProblems } from '@island-ride/dev/screens/audit';
import { controlOn, sessionOf } from '@island-ride/dev/screens/browsing';
import { PHONE } from '@island-ride/dev/screens/views';
import { expect } from 'vitest';
import { ROOT } from '../../support/build';
import { PORT_ZANTE } from '../../support/places';

export { LAPTOP } from '@island-ride/dev/screens/views';

/** Runs in the page. */
function removeWebGl() {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (kind, options) {
    return kind.startsWith('webgl') ? null : getContext.call(this, kind, options);
  };
}

/** Opens the web client in a browser of its own, with `person` signed in if one is given. */
export async function openTab(
  browser,
  url,
  { person, path = '/app', at = PORT_ZANTE, hasWebGl = false, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE,
    // The layout is the same, with a quarter of the pixels to paint.
    deviceScaleFactor: process.env.SHOTS ? 1 : 0.5,
    // Far from the islands, so that any time shown in the device's own zone is wrong.
    timezoneId: 'Europe/Berlin',
    permissions: ['geolocation'],
    geolocation: { latitude: at.lat, longitude: at.lon },
    serviceWorkers: 'block',
    // A toast caught as it fades in would fail the contrast check.
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(60_000);

  /** Console errors, uncaught errors and requests that leave this machine. A test ends with none. */
  const complaints = [];
  context.on('weberror', (error) => complaints.push(error.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error') complaints.push(`${message.text()} ${message.location().url}`);
  });
  context.on('request', (request) => {
    if (!/^(data:|blob:|http:\/\/(127\.0\.0\.1|localhost)[:/])/.test(request.url()))
      complaints.push(`Request to ${request.url()}`);
  });

  const page = await context.newPage();
  if (!hasWebGl) await page.addInitScript(removeWebGl);
  // Playwright's `storageState` would open a second window to do this.
  const signingIn = await page.addInitScript(
    (session) => location.host && Object.assign(localStorage, session),
    person && sessionOf(person),
  );
  await page.goto(url + path);
  await signingIn.dispose();

  const control = (name) => controlOn(page, name);

  return {
    page,
    context,
    complaints,
    control,
    tap: (name) => control(name).click(),
    type: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
    sees: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    moveTo: ({ lat, lon }) => context.setGeolocation({ latitude: lat, longitude: lon }),

    /** Audits the screen. With `SHOTS=1`, also saves its picture under `screens/`. */
    async check(name) {
      if (process.env.SHOTS) await page.screenshot({ path: join(ROOT, 'screens', `${name}.png`) });
      expect.soft(await accessProblems(page), name).toEqual([]);
    },
  };
}
