import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { defineStore } from '../../api';
import type { Storage } from '../../ports';
import type { PickedPlace } from './picking';

const STORAGE_KEY = 'recentPlaces';
const MAX_RECENTS = 4;

/** A place of the gazetteer is kept by its id, so that a correction reaches it. */
type Recent = string | PickedPlace;

const keyOf = (recent: Recent): string => (typeof recent === 'string' ? recent : recent.address);

/** The places last picked on this device, newest first. */
class Recents {
  all: Recent[] = [];
  private readonly restored: Promise<unknown>;

  constructor(private readonly storage: Storage) {
    makeAutoObservable(this, { all: observableRef });
    this.restored = Promise.allSettled([this.restore()]);
  }

  async add(recent: Recent): Promise<void> {
    await this.restored;
    const others = this.all.filter((other) => keyOf(other) !== keyOf(recent));
    runInAction(() => (this.all = [recent, ...others].slice(0, MAX_RECENTS)));
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.all));
  }

  private async restore(): Promise<void> {
    const kept = await this.storage.getItem(STORAGE_KEY);
    if (kept) runInAction(() => (this.all = JSON.parse(kept) as Recent[]));
  }
}

export const useRecents = defineStore(({ storage }) => new Recents(storage));
