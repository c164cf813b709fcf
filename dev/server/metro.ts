import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@island-ride/server/settings';
import { freePort, LOOPBACK } from './settings';

/** Without these, Expo checks versions, downloads its debugger and announces itself on the LAN. */
const STAY_LOCAL = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Otherwise the map and the console are bundled only when first opened, and keep the page waiting. */
const BUNDLE_EVERYTHING = { EXPO_NO_METRO_LAZY: '1' };

export interface Metro {
  url: string;
  /** Resolves once the web client has been bundled. */
  bundled: () => Promise<void>;
  /** Rejects if Metro ends without having been told to. */
  ended: Promise<void>;
  stop: () => Promise<void>;
}

async function readPage(url: string): Promise<string> {
  for (;;) {
    const answer = await fetch(url).catch(() => null);
    if (answer?.ok) return answer.text();
    await sleep(200);
  }
}

export async function startMetro(serverUrl: string): Promise<Metro> {
  const port = await freePort(0);
  const url = `http://${LOOPBACK}:${port}`;
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const command = [expo, 'start', '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, ['--max-semi-space-size=128', ...command], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      ...STAY_LOCAL,
      ...BUNDLE_EVERYTHING,
      EXPO_PACKAGER_PROXY_URL: serverUrl,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  process.on('exit', () => child.kill());
  const closed = once(child, 'close');

  // Its first lines name its own address, which is not the one to open, so they show only on failure.
  let heldBack = '';
  let isBundled = false;
  for (const output of [child.stdout, child.stderr]) {
    output.setEncoding('utf8').on('data', (text: string) => {
      if (isBundled) process.stdout.write(text);
      else heldBack += text;
    });
  }

  return {
    url,
    async bundled() {
      const script = /<script src="([^"]+\.bundle[^"]*)"/.exec(await readPage(url))?.[1];
      const bundle = await fetch(url + String(script));
      const body = await bundle.text();
      if (!bundle.ok) throw new SetupError(`The app could not be bundled.\n${heldBack || body}`);
      isBundled = true;
    },
    ended: closed.then(() => {
      if (!child.killed) throw new SetupError(`Metro, the app's bundler, stopped.\n${heldBack}`);
    }),
    async stop() {
      child.kill();
      await closed;
    },
  };
}
