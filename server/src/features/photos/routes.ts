import type { Contract } from '@island-ride/core/api';
import { HOUR } from '@island-ride/core/time';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { purgeUnusedPhotos, readPhoto, storePhoto } from './photos';

export function startPhotos(services: Services): Handlers<Contract['photos']> {
  services.jobs.repeat('purge unused photos', HOUR, () => purgeUnusedPhotos(services));
  return {
    upload: async ({ input }) => ({ photoUrl: await storePhoto(services, input.file) }),
    get: ({ input }) => readPhoto(services.db, input.id, input.size),
  };
}
