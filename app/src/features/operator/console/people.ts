import type { Topic } from '@island-ride/core/api';
import { useClient } from '../../../api';

/** The options of a read that shows drivers or accounts. */
export const ABOUT_PEOPLE: { alsoOn: Topic[] } = { alsoOn: ['accounts', 'drivers'] };

/** Resolves once the screens show a write, which they then do even while the socket is down. */
export function useShown(): <Answer>(write: Promise<Answer>) => Promise<Answer> {
  const { cache } = useClient();
  return async (write) => {
    const answer = await write;
    await cache.refresh('accounts');
    return answer;
  };
}
