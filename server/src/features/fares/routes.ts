import type { Contract } from '@island-ride/core/api';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { readFareConfig } from './fareConfig';
import { quoteTrip } from './quote';

export function startFares({ db, clock, router }: Services): Handlers<Contract['fares']> {
  return {
    config: () => readFareConfig(db),
    quote: ({ input }) => quoteTrip({ db, now: clock.now() }, router, input),
  };
}
