import type { ApiClient } from '@island-ride/core/api';
import { useClient } from '../../../api';

/** Makes a change, and waits until the screens show it, whether or not the socket is up. */
export function useSave(): <Answer>(
  write: (tours: ApiClient['tours']) => Promise<Answer>,
) => Promise<Answer> {
  const { api, cache } = useClient();
  return async (write) => {
    const answer = await write(api.tours);
    await cache.refresh('tours');
    return answer;
  };
}
