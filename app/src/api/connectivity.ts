import { type Fetch, SERVER_TIME_HEADER } from '@island-ride/core/api';
import { MINUTE, SECOND } from '@island-ride/core/time';
import { action, makeObservable, observable } from 'mobx';
import type { Ports, Stop } from '../ports';
import type { ServerClock } from './serverClock';
import { every } from './timing';

const PATIENCE = 15 * SECOND;
const FILE_PATIENCE = 3 * MINUTE;
const PROBE_INTERVAL = 5 * SECOND;

/** No answer came, so a write may or may not have happened. */
export class Unreachable extends Error {
  constructor(readonly why: 'offline' | 'slow') {
    super(`The server is unreachable: ${why}`);
  }
}

/** The app is online when its server answers, whatever the phone believes. */
export class Connectivity {
  isOnline = true;
  private lastAsked = 0;
  private lastHeeded = 0;

  constructor(
    private readonly ports: Ports,
    private readonly serverClock: ServerClock,
  ) {
    makeObservable(this, { isOnline: observable });
  }

  /** Resolves once the whole answer is in, since a weak signal can give out after the headers. */
  readonly fetch: Fetch = async (url, init) => {
    const { clock } = this.ports;
    const askedAt = clock.now();
    const conclude = this.takeTurn();
    const timeout = new AbortController();

    // On a phone, a body that is cut short neither resolves nor rejects, even when aborted.
    function inTime<Part>(part: Promise<Part>, isFile: boolean): Promise<Part> {
      return new Promise((resolve, reject) => {
        const stopWaiting = clock.after(isFile ? FILE_PATIENCE : PATIENCE, () => {
          timeout.abort();
          reject(new Unreachable('slow'));
        });
        void part.then(resolve, reject).finally(stopWaiting);
      });
    }

    try {
      const asking = this.ports.fetch(url, { ...init, signal: timeout.signal });
      const response = await inTime(asking, init.body instanceof FormData);
      const { status, headers } = response;
      // A Wi-Fi sign-in page, or a proxy whose server is down, answers without this header.
      const serverTime = headers.get(SERVER_TIME_HEADER);
      if (!serverTime) throw new Unreachable('offline');
      if (headers.get('cache-control') === 'no-store')
        this.serverClock.learn(Number(serverTime), askedAt);
      conclude(true);
      if (status === 204 || init.method === 'HEAD') return response;
      const isFile = headers.has('content-disposition');
      const body = await inTime<Blob | string>(isFile ? response.blob() : response.text(), isFile);
      return new Response(body, { status, headers });
    } catch {
      if (!timeout.signal.aborted) conclude(false);
      throw new Unreachable(timeout.signal.aborted ? 'slow' : 'offline');
    }
  };

  probe(): void {
    const conclude = this.takeTurn();
    this.fetch(`${this.ports.serverUrl}/health`, { method: 'HEAD' }).catch(() => conclude(false));
  }

  watch(): Stop {
    const stopListening = this.ports.network.onChange(() => this.probe());
    const stopProbing = every(this.ports.clock, PROBE_INTERVAL, () => {
      if (!this.isOnline) this.probe();
    });
    return () => {
      stopListening();
      stopProbing();
    };
  }

  /** Requests sent in a dead spot still time out after it, so a newer one's outcome overrules them. */
  private takeTurn(): (isOnline: boolean) => void {
    const turn = (this.lastAsked += 1);
    return action((isOnline: boolean) => {
      if (turn < this.lastHeeded) return;
      this.lastHeeded = turn;
      this.isOnline = isOnline;
    });
  }
}
