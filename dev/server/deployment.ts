import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createScratchDatabase } from './databases';
import { type ExpoMessage, startPushService, startSmtpServer } from './localServices';
import { type Person, signUp } from './people';
import { freePort, LOOPBACK } from './settings';
import { createMailbox, type Mailbox } from './standIns';

const ROOT = new URL('../..', import.meta.url);

type Environment = Record<string, string>;

/** What `npm run build` made, running as `npm start` runs it. */
interface BuiltServer {
  url: string;
  port: number;
  process: ChildProcess;
  /** Its log so far, one JSON text a line. */
  logs: string[];
  /** Resolves to its exit code, which is null if the signal killed it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

async function startBuiltServer(settings: Environment): Promise<BuiltServer> {
  const port = Number(settings.PORT ?? (await freePort(0)));
  const url = `http://${LOOPBACK}:${port}`;
  // As `npm start`, but no .env is read, so a real deployment's settings can never be used here.
  const child = spawn(process.execPath, ['--max-semi-space-size=16', 'server/start.mjs'], {
    cwd: ROOT,
    env: { PORT: String(port), PUBLIC_URL: url, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.on('exit', kill);
  const closed = once(child, 'close').finally(() => process.off('exit', kill));

  const logs: string[] = [];
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logs.push(line);
      if (line.includes('Server listening')) resolve();
    });
    child.on('close', () => reject(new Error('The built server did not start.')));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }
  return { url, port, process: child, logs, stop };
}

export interface Deployment {
  /** The first server, and its address. */
  server: BuiltServer;
  url: string;
  databaseUrl: string;
  /** What every one of its servers is started with. */
  settings: Environment;
  /** What arrived by SMTP. */
  mail: Mailbox;
  pushes: ExpoMessage[];
  /** Another process on the same database. Given a stopped one's `PORT`, it takes its place. */
  addServer: (settings?: Environment) => Promise<BuiltServer>;
  /** Runs `npm run operator:add`, and signs in. */
  addOperator: (email?: string) => Promise<Person>;
  close: () => Promise<void>;
}

/** The production server with its real adapters, on a database of its own and local services. */
export async function startDeployment(given: Environment = {}): Promise<Deployment> {
  const mail = createMailbox();
  const pushes: ExpoMessage[] = [];
  const database = await createScratchDatabase();
  const [smtp, expo] = await Promise.all([startSmtpServer(mail), startPushService(pushes)]);
  const shared = {
    DATABASE_URL: database.url,
    SESSION_SECRET: randomUUID(),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Island Ride <rides@example.com>',
    EXPO_BASE_URL: expo.url,
    ...given,
  };
  const servers: BuiltServer[] = [];

  async function addServer(settings?: Environment): Promise<BuiltServer> {
    const added = await startBuiltServer({ ...shared, ...settings });
    servers.push(added);
    return added;
  }

  async function close(): Promise<void> {
    await Promise.all(servers.map(({ stop }) => stop('SIGKILL')));
    smtp.close();
    expo.close();
    await database.drop();
  }

  const server = await addServer().catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const { url } = server;

  async function addOperator(email = 'office@example.com'): Promise<Person> {
    await promisify(execFile)('npm', ['run', 'operator:add', '--', email], {
      cwd: ROOT,
      env: { ...process.env, ...shared },
    });
    return signUp({ url, mail }, { email, fullName: 'Office Desk', phone: '4650000' });
  }

  return {
    server,
    url,
    databaseUrl: database.url,
    settings: shared,
    mail,
    pushes,
    addServer,
    addOperator,
    close,
  };
}
