import type { Topic } from '@island-ride/core/api';
import { Refusal } from '@island-ride/core/protocol';
import { useClient } from './context';

/**
 * Makes a write end once the screens show it, or else the new price or time for which it was
 * refused. They then do so even with the socket down.
 */
export function useShown(...topics: Topic[]): <Answer>(write: Promise<Answer>) => Promise<Answer> {
  const { cache } = useClient();
  const refresh = (): Promise<unknown> => Promise.all(topics.map((topic) => cache.refresh(topic)));
  return async (write) => {
    const answer = await write.catch(async (error: unknown) => {
      if (error instanceof Refusal) await refresh();
      throw error;
    });
    await refresh();
    return answer;
  };
}
