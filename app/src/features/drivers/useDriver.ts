import type { DriverAtWork } from '@island-ride/core/drivers';
import { type Client, putAnswer, useRead, useUser } from '../../api';

interface DriverRead {
  /** Null for someone who has not applied to drive. */
  data: DriverAtWork | null | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** This account as a driver, with the offer or trip in hand. It is there offline too. */
export function useDriver(): DriverRead {
  const user = useUser();
  const options = { keep: true, steady: true };
  const application = useRead('drivers.application', undefined, {
    ...options,
    enabled: user !== null,
  });
  const hasApplied = user?.role === 'driver' || Boolean(application.data?.status);
  const driver = useRead('drivers.me', undefined, { ...options, enabled: hasApplied });
  if (hasApplied) return driver;
  return { data: application.data && null, error: application.error, refetch: application.refetch };
}

/** What the phone holds this instant, which the screen may not show yet. */
export function heldDriver({ cache }: Client): DriverAtWork | undefined {
  return cache.queries.getQueryData(['drivers', 'me', null]);
}

/** Shows news of the driver at once, and then reads whatever else came with it. */
export function amendDriver(client: Client, news: Partial<DriverAtWork>): void {
  const held = heldDriver(client);
  if (held) putAnswer(client, ['drivers.me', undefined], { ...held, ...news }, { keep: true });
  void client.cache.refresh('drivers');
}
