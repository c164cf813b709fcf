import { isRefusal, type Topic } from '@island-ride/core/api';
import type { Query, QueryClient } from '@tanstack/react-query';
import { Unreachable } from './connectivity';

/** After a restart every phone reads everything, and all at once the server would refuse many. */
export const READS_AT_ONCE = 2;
const LIVE_TOPICS: unknown[] = ['rides', 'drivers'] satisfies Topic[];

const isLive = ({ queryKey }: Query): boolean => LIVE_TOPICS.includes(queryKey[0]);
const hasAnswer = ({ state }: Query): boolean => state.data !== undefined;

/** Rides and offers go first, then the screens opened last. One with nothing to show does not wait. */
export async function rereadAll(queries: QueryClient): Promise<void> {
  await queries.invalidateQueries({ refetchType: 'none' });
  const waiting = queries
    .getQueryCache()
    .findAll({ type: 'active', predicate: hasAnswer })
    .reverse();
  const inOrder = [...waiting.filter(isLive), ...waiting.filter((query) => !isLive(query))];

  async function readInTurn(): Promise<void> {
    for (let query = inOrder.shift(); query; query = inOrder.shift())
      await queries.refetchQueries({ type: 'active', queryKey: query.queryKey, exact: true });
  }

  await Promise.all([
    queries.refetchQueries({ type: 'active', predicate: (query) => !hasAnswer(query) }),
    ...Array.from({ length: READS_AT_ONCE }, readInTurn),
  ]);
}

/** A read that fails behind an older answer shows no error, so nobody would think to try again. */
export function rereadFailed(queries: QueryClient): Promise<void> {
  const mayPass = ({ state: { error } }: Query): boolean =>
    error instanceof Unreachable || isRefusal(error, 'UNAVAILABLE');
  return queries.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: (query) => hasAnswer(query) && mayPass(query),
  });
}
