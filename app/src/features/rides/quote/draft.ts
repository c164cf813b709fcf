import type { NewRide } from '@island-ride/core/rides';
import { makeAutoObservable, observableRef } from 'mobx';
import { type Client, defineStore } from '../../../api';
import type { PickedPlace } from '../../places';

/** When a ride is wanted, if not now. */
export interface Departure {
  pickupAt: string;
  flightNumber?: string;
}

/** A ride that is being put together on the quote. */
export interface RideDraft
  extends Partial<Departure>, Pick<NewRide, 'passengers' | 'paymentMethod' | 'passenger'> {
  pickup: PickedPlace;
  dropoff: PickedPlace;
  /** Unset until the rider types. */
  note?: string;
  returnTrip?: Departure;
}

export const MAX_NOTE_CHARACTERS = 300;

/** What the rider typed, or else what their saved places say. */
export function noteOf({ note, pickup, dropoff }: RideDraft): string {
  return (
    note ?? [pickup.note, dropoff.note].filter(Boolean).join(' → ').slice(0, MAX_NOTE_CHARACTERS)
  );
}

const STORAGE_KEY = 'rideDraft';

/** The draft is saved as it changes, so that it outlives a reload or a sign-in. */
class Drafts {
  draft: RideDraft | null = null;
  isRestored = false;

  constructor(private readonly client: Client) {
    makeAutoObservable(this, { draft: observableRef });
    void client.storage.getItem(STORAGE_KEY).then((saved) => this.restore(saved));
  }

  replace(draft: RideDraft | null): void {
    this.draft = draft;
    this.isRestored = true;
    void this.client.storage.setItem(STORAGE_KEY, JSON.stringify(draft));
  }

  change(changes: Partial<RideDraft>): void {
    if (this.draft) this.replace({ ...this.draft, ...changes });
  }

  private restore(saved: string | null): void {
    if (saved && !this.isRestored) this.draft = JSON.parse(saved) as RideDraft | null;
    this.isRestored = true;
  }
}

export const useDrafts = defineStore((client) => new Drafts(client));
