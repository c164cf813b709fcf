import type { Topic } from '@island-ride/core/api';
import { useClient } from './context';

/** Makes a write resolve once the screens show it, which they then do even with the socket down. */
export function useShown(...topics: Topic[]): <Answer>(write: Promise<Answer>) => Promise<Answer> {
  const { cache } = useClient();
  return async (write) => {
    const answer = await write;
    await Promise.all(topics.map((topic) => cache.refresh(topic)));
    return answer;
  };
}
