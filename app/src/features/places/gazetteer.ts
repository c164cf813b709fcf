import {
  BUNDLED_PLACES,
  nameOfPoint,
  type Place,
  type PlaceUpdates,
  type Point,
  updatedPlaces,
} from '@island-ride/core/places';
import { makeAutoObservable, observableRef } from 'mobx';
import { useEffect } from 'react';
import { type Client, defineStore, useRead } from '../../api';

const STORAGE_KEY = 'places';

/** The bundled places with the server's additions, which are fetched only when they have changed. */
class Gazetteer {
  places = BUNDLED_PLACES;
  private revision = '';
  private work: Promise<unknown>;

  constructor(private readonly client: Client) {
    makeAutoObservable(this, { places: observableRef });
    this.work = this.restore();
  }

  search(query: string, near: Point | null, limit: number): typeof this.places {
    // Reading `places` is what makes a screen search again when newer ones arrive.
    return this.client.ports.geocoder.search(query, near, Math.min(limit, this.places.length));
  }

  name({ lat, lon }: Point): Place {
    const address = nameOfPoint({ lat, lon }, this.client.session.language, this.places);
    return { lat, lon, address };
  }

  /** After a failure the places at hand still serve, and the next resync tries again. */
  catchUpWith(revision: string): void {
    this.work = Promise.allSettled([this.work])
      .then(() => this.download(revision))
      .catch(() => undefined);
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
    this.revision = updates.revision;
    this.places = updatedPlaces(updates);
    this.client.ports.geocoder.load(this.places);
  }
}

export type { Gazetteer };

const gazetteers = new WeakMap<Client, Gazetteer>();

/** For another store. A screen uses `useGazetteer`. */
export function gazetteerOf(client: Client): Gazetteer {
  const gazetteer = gazetteers.get(client) ?? new Gazetteer(client);
  gazetteers.set(client, gazetteer);
  return gazetteer;
}

const useStore = defineStore(gazetteerOf);

export function useGazetteer(): Gazetteer {
  const gazetteer = useStore();
  const { data, dataUpdatedAt } = useRead('places.map', undefined, { keep: true });
  useEffect(() => {
    if (data) gazetteer.catchUpWith(data.placesRevision);
  }, [gazetteer, data, dataUpdatedAt]);
  return gazetteer;
}
