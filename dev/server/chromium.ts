import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const UNWANTED = [
  // The browser's own toolbar pages, which cost a second of CPU for each window though none shows.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, so it repeats what that keeps from calling out or interfering.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'HttpsUpgrades',
  'PaintHolding',
  'DestroyProfileOnBrowserClose',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'ThirdPartyStoragePartitioning',
];

/** The `chromium` on PATH, or the program that `CHROMIUM` names. */
export async function launchChromium(flags: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: await which(process.env.CHROMIUM ?? 'chromium'),
    args: ['--disable-quic', `--disable-features=${UNWANTED.join()}`, ...flags],
  });
}
