import { millis } from '@island-ride/core/time';
import { useEffect } from 'react';
import { useClient } from './context';

/** Someone who knows of a booking and asks for the same again wants a second one. */
export function useSeen(
  madeBy: '/rides' | '/tour-bookings' | '/orders',
  madeAt: string | undefined,
): void {
  const { unanswered } = useClient();
  useEffect(() => {
    if (madeAt) unanswered.settle(madeBy, millis(madeAt));
  }, [unanswered, madeBy, madeAt]);
}
