import { DAY } from '@island-ride/core/time';
import type { Ports } from '../ports';

const STORAGE_KEY = 'unsent';
/** A phone that is signed out never hears that the account was deleted. */
const KEPT_FOR = 30 * DAY;

type Phone = Pick<Ports, 'storage' | 'clock'>;

/** What someone had not yet sent when the server ended their session. */
interface Parcel {
  userId: string;
  until: number;
  items: Record<string, string>;
}

const queues = new Map<string, (stored: never) => boolean>();

/**
 * Declares a storage key whose JSON is the only record of something until it is sent, and returns
 * it. Call it from a module that loads with the app, since a session can be refused at once.
 */
export function outlivesSession(key: string, hasUnsent: (stored: never) => boolean): string {
  queues.set(key, hasUnsent);
  return key;
}

async function readParcels({ storage }: Phone): Promise<Parcel[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as Parcel[];
}

function writeParcels({ storage, clock }: Phone, parcels: Parcel[]): Promise<void> {
  const kept = parcels.filter(
    ({ until, items }) => until > clock.now() && Object.keys(items).length > 0,
  );
  return kept.length > 0
    ? storage.setItem(STORAGE_KEY, JSON.stringify(kept))
    : storage.removeItem(STORAGE_KEY);
}

async function pack({ storage, clock }: Phone, userId: string): Promise<Parcel> {
  const items: Parcel['items'] = {};
  for (const [key, hasUnsent] of queues) {
    const stored = await storage.getItem(key);
    if (stored && hasUnsent(JSON.parse(stored) as never)) items[key] = stored;
  }
  return { userId, until: clock.now() + KEPT_FOR, items };
}

/** Empties the storage but for what is set aside, to which it first adds the queues of `userId`. */
export async function clearAllButUnsent(phone: Phone, userId?: string): Promise<void> {
  const parcels: Parcel[] = [];
  try {
    parcels.push(...(await readParcels(phone)));
    if (userId) parcels.push(await pack(phone, userId));
  } finally {
    await phone.storage.clear();
    await writeParcels(phone, parcels);
  }
}

/** Puts back the queues of whoever has signed in, and nobody else's. */
export async function restoreUnsent(phone: Phone, userId: string): Promise<void> {
  const others: Parcel[] = [];
  for (const parcel of await readParcels(phone)) {
    if (parcel.userId !== userId) others.push(parcel);
    else for (const item of Object.entries(parcel.items)) await phone.storage.setItem(...item);
  }
  await writeParcels(phone, others);
}
