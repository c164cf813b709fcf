import {
  nameOfPoint,
  type Place,
  type PlaceUpdates,
  type Point,
  updatedPlaces,
} from '@island-ride/core/places';
import { useEffect } from 'react';
import { type Client, defineStore, useClient, useRead, useUser } from '../../api';
import type { Geocoder } from '../../ports';

const STORAGE_KEY = 'places';

/** Keeps the server's additions to the bundled places on the phone, and fetches them only when they change. */
class Updater {
  private revision = '';
  private work: Promise<unknown>;

  constructor(private readonly client: Client) {
    this.work = Promise.allSettled([this.restore()]);
  }

  /** After a failure the places at hand still serve, and the next resync tries again. */
  catchUpWith(revision: string): void {
    this.work = Promise.allSettled([this.work.then(() => this.download(revision))]);
  }

  private async restore(): Promise<void> {
    const kept = await this.client.storage.getItem(STORAGE_KEY);
    if (kept) this.take(JSON.parse(kept) as PlaceUpdates);
  }

  private async download(revision: string): Promise<void> {
    if (revision === this.revision) return;
    const updates = await this.client.api.places.updates();
    this.take(updates);
    await this.client.storage.setItem(STORAGE_KEY, JSON.stringify(updates));
  }

  private take(updates: PlaceUpdates): void {
    this.client.ports.geocoder.load(updatedPlaces(updates));
    this.revision = updates.revision;
  }
}

const useUpdater = defineStore((client) => new Updater(client));

/** The geocoder, kept up to date for as long as the caller is mounted. */
export function useGeocoder(): Geocoder {
  const updater = useUpdater();
  // A visitor has no socket to tell of a change.
  const steady = useUser() !== null;
  const { data, dataUpdatedAt } = useRead('places.map', undefined, { keep: true, steady });
  useEffect(() => {
    if (data) updater.catchUpWith(data.placesRevision);
  }, [updater, data, dataUpdatedAt]);
  return useClient().ports.geocoder;
}

/** A point, named after the nearest place. */
export function placeAt({ ports, session }: Client, { lat, lon }: Point): Place {
  const address = nameOfPoint({ lat, lon }, session.language, ports.geocoder.places());
  return { lat, lon, address };
}
