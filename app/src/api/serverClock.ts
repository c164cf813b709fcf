import { SECOND } from '@island-ride/core/time';
import type { Clock, Stop, Storage } from '../ports';

const STORAGE_KEY = 'clockOffset';
/** A smaller difference is the network's delay and not the phone's error. */
const TOLERANCE = SECOND / 2;

/** The server's time, however wrong the phone's clock is. */
export class ServerClock {
  private offset = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly phone: Clock,
    private readonly storage: Storage,
  ) {}

  now(): number {
    return this.fromPhoneTime(this.phone.now());
  }

  fromPhoneTime(time: number): number {
    return time + this.offset;
  }

  /** The server read its clock at some moment between `askedAt` and now. */
  learn(serverTime: number, askedAt: number): void {
    const [least, most] = [serverTime - this.phone.now(), serverTime - askedAt];
    if (this.offset >= least - TOLERANCE && this.offset <= most + TOLERANCE) return;
    this.offset = Math.round((least + most) / 2);
    void this.storage.setItem(STORAGE_KEY, String(this.offset));
    for (const listener of this.listeners) listener();
  }

  onCorrected(listener: () => void): Stop {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** A driver may restart the app where there is no signal. */
  async restore(): Promise<void> {
    this.offset = Number(await this.storage.getItem(STORAGE_KEY));
  }
}
