import type { Contract } from '@island-ride/core/api';
import { change } from '../../change';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { readSheet } from '../../spreadsheets';
import { editFareConfig, readFareConfig } from './fareConfig';
import { quoteTrip } from './quote';
import { importFares, publishDraft, readTariffs, saveDraft } from './tariff';

export function startFares(services: Services): Handlers<Contract['fares']> {
  const { db, clock, router } = services;
  return {
    config: () => readFareConfig(db),
    quote: ({ input }) => quoteTrip({ db, now: clock.now() }, router, input),
    rates: {
      get: () => readFareConfig(db),
      edit: ({ caller, input }) => change(services, (tx) => editFareConfig(tx, caller, input)),
    },
    tariff: {
      get: () => readTariffs(db),
      saveDraft: ({ caller, input }) => change(services, (tx) => saveDraft(tx, caller, input)),
      async importFares({ caller, input }) {
        const sheet = await readSheet(input.file);
        return change(services, (tx) => importFares(tx, caller, sheet, input.currency));
      },
      publish: ({ caller, input }) =>
        change(services, (tx) => publishDraft(tx, caller, input.version)),
    },
  };
}
