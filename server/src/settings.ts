import { isIP } from 'node:net';
import { type } from 'arktype';

/** What the server itself needs to know, whichever entry point starts it. */
export interface Settings {
  databaseUrl: string;
  publicUrl: string;
  sessionSecret: string;
  /** Addresses or subnets, separated by commas, whose forwarded headers are believed. */
  trustProxy?: string;
  mapStyleUrl?: string;
}

export interface ProductionSettings extends Settings {
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  mapExtract?: string;
  iosAppId?: string;
  /** Its package name and then its certificates' fingerprints, separated by commas. */
  androidApp?: string;
}

/** A fault in how the server was set up. Its message alone says what to change. */
export class SetupError extends Error {}

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

const Url = type('string.url');
const SecureUrl = Url.narrow(
  (url) => url.startsWith('https://') || (url.startsWith('http://') && isLoopback(url)),
);

function isSubnet(subnet: string): boolean {
  const [, address = '', bits = 1] = /^(.*?)(?:\/([1-9]\d*))?$/.exec(subnet.trim()) ?? [];
  return Number(bits) <= (address.includes(':') ? 128 : 32) && isIP(address) > 0;
}

const Environment = type({
  DATABASE_URL: /^postgres(ql)?:\/\//,
  HOST: "string = '127.0.0.1'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  PUBLIC_URL: SecureUrl.narrow((url) => new URL(url).pathname === '/'),
  'TRUST_PROXY?': type('string').narrow((list) => list.split(',').every(isSubnet)),
  SESSION_SECRET: 'string >= 32',
  SMTP_URL: Url.and(/^smtps?:\/\//),
  MAIL_FROM: /\S@\S/,
  'MAP_STYLE_URL?': SecureUrl,
  'MAP_EXTRACT?': 'string',
  'IOS_APP_ID?': /^[A-Z\d]{10}\.[\w.-]+$/,
  'ANDROID_APP?': /^[\w.]+(\s*,\s*[\dA-Fa-f:]{95})+$/,
});

const WANTED: Record<keyof typeof Environment.infer, string> = {
  DATABASE_URL: "PostgreSQL's address, such as postgres://rides:secret@localhost:5432/rides",
  HOST: 'an address to listen on, such as 127.0.0.1',
  PORT: 'a port number, such as 3000',
  PUBLIC_URL: 'an https address with no path, such as https://rides.example.com',
  TRUST_PROXY: "the reverse proxy's addresses or subnets, such as 127.0.0.1,10.0.0.0/24",
  SESSION_SECRET: 'at least 32 characters, such as the output of `openssl rand -hex 32`',
  SMTP_URL: "a mail server's address, such as smtp://rides:secret@mail.example.com:587",
  MAIL_FROM: 'a sender, such as Island Ride <rides@example.com>',
  MAP_STYLE_URL: "a map style's https address, such as https://tiles.example.com/style.json",
  MAP_EXTRACT: 'the path of an OpenStreetMap extract, such as /srv/st-kitts-and-nevis.osm.pbf',
  IOS_APP_ID: "Apple's team ID and the bundle identifier, such as ABCDE12345.kn.islandride.app",
  ANDROID_APP: "the package and its certificate's SHA-256, such as kn.islandride.app,14:6D:…:E5",
};

export function readSettings(env: NodeJS.ProcessEnv): ProductionSettings {
  const given = Environment(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (given instanceof type.errors) {
    const names = new Set(given.issues.map(({ path }) => path[0] as keyof typeof WANTED));
    throw new SetupError([...names].map((name) => `${name} must be ${WANTED[name]}`).join('\n'));
  }
  return {
    databaseUrl: given.DATABASE_URL,
    host: given.HOST,
    port: given.PORT,
    publicUrl: new URL(given.PUBLIC_URL).origin,
    trustProxy: given.TRUST_PROXY,
    sessionSecret: given.SESSION_SECRET,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    mapStyleUrl: given.MAP_STYLE_URL,
    mapExtract: given.MAP_EXTRACT,
    iosAppId: given.IOS_APP_ID,
    androidApp: given.ANDROID_APP,
  };
}
