import type { EarningsPeriod, Takings } from '@island-ride/core/duty';
import { MINUTE } from '@island-ride/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../../api';

export function useEarnings(): UseQueryResult<Record<EarningsPeriod, Takings>> {
  // No event marks midnight, when a new day's takings begin.
  return useRead('duty.earnings', undefined, {
    keep: true,
    alsoOn: ['rides'],
    refetchInterval: 10 * MINUTE,
  });
}
