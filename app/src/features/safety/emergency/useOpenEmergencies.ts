import type { Page } from '@island-ride/core/protocol';
import type { Emergency } from '@island-ride/core/safety';
import type { UseQueryResult } from '@tanstack/react-query';
import { POLL_INTERVAL, useRead } from '../../../api';

/** For operators. It is polled as well, so that one failed read cannot hide an emergency. */
export function useOpenEmergencies(): UseQueryResult<Page<Emergency>> {
  return useRead(
    'safety.emergencies.list',
    { open: true, limit: 100 },
    { steady: true, refetchInterval: POLL_INTERVAL },
  );
}
