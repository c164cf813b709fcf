import { type Fetch, SERVER_TIME_HEADER } from '@island-ride/core/api';
import { MINUTE, SECOND } from '@island-ride/core/time';
import { makeAutoObservable } from 'mobx';
import type { Ports, Stop } from '../ports';
import type { ServerClock } from './serverClock';
import { every } from './timing';

const PATIENCE = 15 * SECOND;
const UPLOAD_PATIENCE = 3 * MINUTE;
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

  constructor(
    private readonly ports: Ports,
    private readonly serverClock: ServerClock,
  ) {
    makeAutoObservable<this, 'ports'>(this, { ports: false, fetch: false });
  }

  readonly fetch: Fetch = async (url, init) => {
    const { clock } = this.ports;
    const askedAt = clock.now();
    const timeout = new AbortController();
    const patience = init.body instanceof FormData ? UPLOAD_PATIENCE : PATIENCE;
    const stopWaiting = clock.after(patience, () => timeout.abort());
    try {
      const response = await this.ports.fetch(url, { ...init, signal: timeout.signal });
      // A Wi-Fi sign-in page, or a proxy whose server is down, answers without this header.
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (!serverTime) throw new Unreachable('offline');
      if (response.headers.get('cache-control') === 'no-store')
        this.serverClock.learn(Number(serverTime), askedAt);
      this.setOnline(true);
      return response;
    } catch {
      if (!timeout.signal.aborted) this.setOnline(false);
      throw new Unreachable(timeout.signal.aborted ? 'slow' : 'offline');
    } finally {
      stopWaiting();
    }
  };

  probe(): void {
    this.fetch(`${this.ports.serverUrl}/health`, { method: 'HEAD' }).catch(() =>
      this.setOnline(false),
    );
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

  private setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
  }
}
