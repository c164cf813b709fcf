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

/** The program that `CHROMIUM` names, or else one on PATH. The shell has no windows to open. */
export async function launchChromium(flags: string[] = []): Promise<Browser> {
  const shell = await which('chromium-headless-shell', { nothrow: true });
  return chromium.launch({
    executablePath: await which(process.env.CHROMIUM ?? shell ?? 'chromium'),
    args: ['--disable-quic', `--disable-features=${UNWANTED.join()}`, ...flags],
  });
}
