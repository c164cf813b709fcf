import type { Waiting } from '@island-ride/core/operator';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../api';

export function useWaiting(): UseQueryResult<Waiting> {
  return useRead('operator.waiting', undefined, {
    alsoOn: ['accounts', 'drivers', 'store', 'tours'],
    steady: true,
  });
}
