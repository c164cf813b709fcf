import { MINUTE } from '@island-ride/core/time';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { type Client, defineStore } from '../../../api';
import type { Stop } from '../../../ports';

/** Long enough to phone the rider, the driver and the police. */
export const SILENCE_MINUTES = 5;

/** Sounds on this device for as long as an emergency is open. A new one breaks a silence. */
class Siren {
  private open: string[] = [];
  private silenced: string[] = [];
  private stopWaiting?: Stop;

  constructor(private readonly client: Client) {
    makeAutoObservable<this, 'client' | 'open' | 'silenced' | 'stopWaiting'>(this, {
      client: false,
      stopWaiting: false,
      open: observableRef,
      silenced: observableRef,
    });
    let stopRinging: Stop | undefined;
    reaction(
      () => this.isSounding,
      (isSounding) => {
        if (isSounding) stopRinging = client.ports.alarm.ring();
        else stopRinging?.();
      },
    );
    client.untilClosed(() => this.stopWaiting?.());
  }

  get isSounding(): boolean {
    return this.open.some((id) => !this.silenced.includes(id));
  }

  soundFor(emergencies: { id: string }[]): void {
    this.open = emergencies.map(({ id }) => id);
  }

  silence(): void {
    this.silenced = this.open;
    this.stopWaiting?.();
    this.stopWaiting = this.client.ports.clock.after(SILENCE_MINUTES * MINUTE, () => this.resume());
  }

  private resume(): void {
    this.silenced = [];
  }
}

export const useSiren = defineStore((client) => new Siren(client));
