import { type Browser, chromium } from 'playwright-core';
import which from 'which';

/** The `chromium` on PATH, or the program that `CHROMIUM` names. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: await which(process.env.CHROMIUM ?? 'chromium'),
    args: ['--disable-quic'],
  });
}
