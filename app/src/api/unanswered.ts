import type { Fetch } from '@island-ride/core/api';
import { DAY, SECOND } from '@island-ride/core/time';
import type { Storage } from '../ports';
import type { ServerClock } from './serverClock';

const STORAGE_KEY = 'unanswered';
const KEY_HEADER = 'idempotency-key';
/** Later than this, the same request is a new wish and not a second try. */
const LIFETIME = DAY;
/** How far the phone's idea of the server's time can be out. */
const CLOCK_ERROR = 5 * SECOND;
/** People say "OK" twice, and a message shown twice does less harm than one that is dropped. */
const CHAT = '/messages';
const ENDED = /"status":"(cancelled|expired|completed)"/;

interface Sent {
  /** The last part of its address. */
  route: string;
  /** A digest, since a request can name a caller or a passenger. */
  request: number;
  key: string;
  at: number;
}

/** A collision books nothing: the server refuses a key that comes with another request. */
function digest(text: string): number {
  return Array.from(text).reduce((sum, letter) => Math.imul(sum, 131) + letter.charCodeAt(0), 0);
}

/** What an earlier try made may since have ended or been deleted, and then a new one is wanted. */
async function isOver(response: Response): Promise<boolean> {
  return response.status === 404 || (response.ok && ENDED.test(await response.clone().text()));
}

/**
 * Remembers the idempotency key of each request until the server has answered it. Whoever leaves
 * the screen or restarts the app, and asks for the same again, gets what the first try made.
 */
export class Unanswered {
  private sent: Sent[] = [];

  constructor(
    private readonly send: Fetch,
    private readonly storage: Storage,
    private readonly clock: ServerClock,
  ) {}

  async restore(): Promise<void> {
    this.sent = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]') as Sent[];
  }

  readonly fetch: Fetch = async (url, init) => {
    const headers = init.headers as Record<string, string>;
    const ownKey = headers[KEY_HEADER];
    const route = url.slice(url.lastIndexOf('/'));
    if (!ownKey || route === CHAT) return this.send(url, init);

    const request = digest(JSON.stringify([url, init.body]));
    const at = this.clock.now();
    const recent = (): Sent[] => this.sent.filter((sent) => sent.at > at - LIFETIME);
    const sendWith = async (key: string): Promise<Response> => {
      await this.keep([
        ...recent().filter((sent) => sent.request !== request),
        { route, request, key, at },
      ]);
      const response = await this.send(url, {
        ...init,
        headers: { ...headers, [KEY_HEADER]: key },
      });
      // Neither a failing server nor a rate limit says what became of an earlier try.
      if (response.status < 500 && response.status !== 429)
        await this.keep(this.sent.filter((sent) => sent.key !== key));
      return response;
    };

    const earlier = recent().find((sent) => sent.request === request && sent.key !== ownKey);
    const repeated = earlier && (await sendWith(earlier.key));
    return repeated && !(await isOver(repeated)) ? repeated : sendWith(ownKey);
  };

  /** Takes something that `route` made at that time as the answer to the tries before it. */
  settle(route: string, madeAt: number): void {
    const open = this.sent.filter((sent) => sent.route !== route || sent.at > madeAt + CLOCK_ERROR);
    if (open.length < this.sent.length) void this.keep(open);
  }

  private async keep(sent: Sent[]): Promise<void> {
    this.sent = sent;
    // A full disk must not stop a booking.
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(sent)).catch(() => undefined);
  }
}
