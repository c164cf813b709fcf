import type { Island } from '@island-ride/core/places';
import { MINUTE } from '@island-ride/core/time';
import type { ListedTour } from '@island-ride/core/tours';
import { type Pages, usePages } from '../../../api';

/** While it is not enabled, it gives what was last read, also after a restart. */
export function useListedTours({
  island,
  enabled,
}: {
  island?: Island;
  enabled: boolean;
}): Pages<ListedTour> {
  return usePages('tours.list', { island }, { keep: true, enabled, refetchInterval: 5 * MINUTE });
}
