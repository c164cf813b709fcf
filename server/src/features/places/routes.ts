import type { Contract } from '@island-ride/core/api';
import type { ManagedPlace } from '@island-ride/core/places';
import { change } from '../../change';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { once } from '../accounts';
import { findPlace, listPlaces, openDirectory } from './directory';
import { addPlace, editPlace } from './edits';
import { readGlyphs, readTile, readWorker } from './mapFiles';

export function startPlaces(services: Services): Handlers<Contract['places']> {
  const { db, settings, streetMap } = services;
  const readDirectory = openDirectory(db, streetMap);
  const readPlace = async (id: string): Promise<ManagedPlace> =>
    findPlace(await readDirectory(), id);

  return {
    map: async () => ({
      styleUrl: settings.mapStyleUrl ?? null,
      hasStreets: streetMap !== undefined,
      placesRevision: (await readDirectory()).updates.revision,
    }),
    updates: async () => (await readDirectory()).updates,
    tile: ({ input }) => readTile(streetMap, input),
    glyphs: ({ input }) => readGlyphs(input.font, input.range),
    worker: readWorker,
    list: async ({ input }) => listPlaces(await readDirectory(), input),
    get: ({ input }) => readPlace(input.id),
    add: ({ caller, input, attempt }) =>
      change(services, (tx) =>
        once(tx, attempt, (id) => addPlace(tx, caller, { ...input, id })),
      ).then(readPlace),
    async edit({ caller, input: { id, ...edit } }) {
      const place = await readPlace(id);
      await change(services, (tx) => editPlace(tx, caller, place, edit));
      return readPlace(id);
    },
  };
}
