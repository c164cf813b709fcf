import { isRefusal } from '@island-ride/core/api';
import type { Point } from '@island-ride/core/places';
import type { NewEmergency } from '@island-ride/core/safety';
import { coalesce } from '@island-ride/core/tasks';
import { iso, SECOND } from '@island-ride/core/time';
import { makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { nanoid } from 'nanoid/non-secure';
import { type Client, defineStore, every, outlivesSession } from '../../../api';

const STORAGE_KEY = outlivesSession('emergencyAlerts', (unsent: Alert[]) => unsent.length > 0);
const RETRY_INTERVAL = 3 * SECOND;

interface Alert {
  idempotencyKey: string;
  emergency: NewEmergency;
}

type Answer = 'received' | 'refused';

/** Alerts to the office. Each is kept on the phone, and sent again, until the server answers it. */
class Alerts {
  private unsent: Alert[] = [];
  private readonly answers = observable.map<string, Answer>();
  private readonly restored: Promise<unknown>;
  private readonly send = coalesce(() => this.sendAll().catch(() => undefined));

  constructor(private readonly client: Client) {
    makeObservable<this, 'unsent'>(this, { unsent: observableRef });
    this.restored = Promise.allSettled([this.restore()]);
    const retry = (): void => void this.send();
    client.untilClosed(every(client.ports.clock, RETRY_INTERVAL, retry));
    client.untilClosed(
      reaction(() => client.connectivity.isOnline, retry, { fireImmediately: true }),
    );
  }

  stateOf(rideId: string): 'sending' | 'waiting' | Answer | undefined {
    if (!this.unsent.some(({ emergency }) => emergency.id === rideId))
      return this.answers.get(rideId);
    return this.client.connectivity.isOnline ? 'sending' : 'waiting';
  }

  raise(rideId: string, point: Point | null): void {
    const emergency = {
      id: rideId,
      at: iso(this.client.serverClock.now()),
      ...(point && { position: { lat: point.lat, lon: point.lon } }),
    };
    this.keep([...this.unsent, { idempotencyKey: nanoid(), emergency }]);
    void this.send();
  }

  /** A phone whose storage is full still sends its alert. */
  private keep(unsent: Alert[]): void {
    runInAction(() => (this.unsent = unsent));
    this.restored
      .then(() => this.client.storage.setItem(STORAGE_KEY, JSON.stringify(this.unsent)))
      .catch(() => undefined);
  }

  private async restore(): Promise<void> {
    const kept = JSON.parse((await this.client.storage.getItem(STORAGE_KEY)) ?? '[]') as Alert[];
    runInAction(() => (this.unsent = [...kept, ...this.unsent]));
  }

  private async sendAll(): Promise<void> {
    await this.restored;
    for (const alert of this.unsent) {
      const answer = await this.deliver(alert);
      runInAction(() => this.answers.set(alert.emergency.id, answer));
      this.keep(this.unsent.filter((other) => other !== alert));
    }
  }

  private async deliver({ emergency, idempotencyKey }: Alert): Promise<Answer> {
    try {
      await this.client.api.safety.emergencies.raise(emergency, { context: { idempotencyKey } });
      return 'received';
    } catch (error) {
      if (isRefusal(error, 'NOT_FOUND', 'FORBIDDEN', 'INVALID_INPUT')) return 'refused';
      throw error;
    }
  }
}

export const useAlerts = defineStore((client) => new Alerts(client));

/** Sends what was still waiting when the app was last closed. */
export function AlertsWatcher(): null {
  useAlerts();
  return null;
}
