import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { type ProductionSettings, readSettings, SetupError } from '@island-ride/server/settings';
import getPort, { portNumbers } from 'get-port';
import { databaseUrl } from './databases';

export const LOOPBACK = '127.0.0.1';

const USAGE = `npm run dev              serves this computer
npm run dev -- --lan     also serves phones on the local network
npm run dev -- --reset   erases the development database and loads the demo data afresh`;

/** Production demands these. Here no mail leaves, and the panel hands out sessions anyway. */
const NOT_ASKED_FOR = {
  PUBLIC_URL: 'http://localhost',
  SESSION_SECRET: 'development only, and no secret at all',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'rides@example.com',
};

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new SetupError('--lan needs a network, and this computer is on none.');
  return found.address;
}

/** Shows that a port is free before anything slow is started. Port 0 gives any free one. */
export async function freePort(wanted: number, host = LOOPBACK): Promise<number> {
  // A port of the system's choosing could be given to an outgoing connection before it is used.
  if (wanted === 0) return getPort({ host, port: portNumbers(randomInt(20_000, 30_000), 32_000) });
  const probe = createServer().listen(wanted, host);
  await once(probe, 'listening').catch((error: unknown) => {
    const { code, message } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'another program is using it' : message;
    throw new SetupError(
      `Could not listen on port ${wanted}: ${cause}.\nFree it, or set PORT, such as PORT=3100 npm run dev`,
    );
  });
  await once(probe.close(), 'close');
  return wanted;
}

export interface DevSettings extends ProductionSettings {
  database: string;
  reset: boolean;
}

export async function readDevSettings(
  args: string[],
  env: NodeJS.ProcessEnv,
): Promise<DevSettings> {
  const unknown = args.find((arg) => arg !== '--lan' && arg !== '--reset');
  if (unknown) throw new SetupError(`There is no option ${unknown}.\n\n${USAGE}`);

  const { PORT, MAP_EXTRACT, MAP_STYLE_URL, DEV_DATABASE: database = 'island_ride_dev' } = env;
  const settings = readSettings({
    ...NOT_ASKED_FOR,
    DATABASE_URL: databaseUrl(database),
    PORT,
    MAP_EXTRACT,
    MAP_STYLE_URL,
  });
  const [host, name] = args.includes('--lan') ? ['0.0.0.0', lanAddress()] : [LOOPBACK, 'localhost'];
  const port = await freePort(settings.port, host);
  const publicUrl = `http://${name}:${port}`;
  return { ...settings, host, port, publicUrl, database, reset: args.includes('--reset') };
}
