import type { Contract } from '@island-ride/core/api';
import { HOUR } from '@island-ride/core/time';
import { change } from '../../change';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { raiseEmergency } from './emergencies';
import { listIncidents, resolveIncident } from './incidents';
import { followTrip, purgeLinks, readToken, shareTrip, toLink, withdrawLink } from './links';
import { fileReport, listReports, resolveReport, unblock } from './reports';

export function startSafety(services: Services): Handlers<Contract['safety']> {
  const { db, jobs, settings } = services;
  jobs.repeat('purge trip links', HOUR, () => purgeLinks(db));

  return {
    link: {
      get: async ({ caller, input }) => toLink(settings, await readToken(db, caller, input.id)),
      share: async ({ caller, input }) =>
        toLink(settings, await change(services, (tx) => shareTrip(tx, caller, input.id))),
      withdraw: ({ caller, input }) => change(services, (tx) => withdrawLink(tx, caller, input.id)),
      follow: async ({ input }) => ({ trip: await followTrip(services, input.token) }),
    },
    emergencies: {
      raise: (call) => change(services, (tx) => raiseEmergency(tx, call)),
      list: ({ caller, input }) => listIncidents(db, 'emergencies', caller, input),
      async resolve({ caller, input }) {
        await change(services, (tx) => resolveIncident(tx, 'emergencies', caller, input));
      },
    },
    reports: {
      file: (call) => change(services, (tx) => fileReport(tx, call)),
      list: ({ caller, input }) => listReports(db, caller, input),
      resolve: ({ caller, input }) => change(services, (tx) => resolveReport(tx, caller, input)),
      unblock: ({ caller, input }) => change(services, (tx) => unblock(tx, caller, input.id)),
    },
  };
}
