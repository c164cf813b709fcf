import { type } from 'arktype';
import { Point } from '../places';
import { ById, Id, Instant, pageOf, PageRequest, route, text } from '../protocol';
import { Emergency, NewReport, Report, Resolution, SharedTrip, TripLink } from './schemas';

const NewEmergency = ById.merge({
  /** When the button was pressed, which in a dead spot is long before the alert arrives. */
  'at?': Instant,
  'position?': Point,
});
export type NewEmergency = typeof NewEmergency.infer;

const IncidentsRequest = PageRequest.merge({ 'open?': 'boolean', 'rideId?': Id });
export type IncidentsRequest = typeof IncidentsRequest.infer;

export const safetyContract = {
  link: {
    get: route('account', 'GET /rides/{id}/link', {
      summary: 'The link by which others follow this trip, if its rider has made one',
      input: ById,
      output: TripLink,
    }),
    share: route('account', 'PUT /rides/{id}/link', {
      summary: 'Make a link to follow this trip, or return the one that it has',
      input: ById,
      output: TripLink,
    }),
    withdraw: route('account', 'DELETE /rides/{id}/link', {
      summary: 'End the link for everyone who has it',
      input: ById,
    }),
    // A POST, since proxies log addresses and not bodies.
    follow: route('anyone', 'POST /shared-trip', {
      summary: 'The trip behind a link. Null alike for one that is wrong, withdrawn or over',
      input: type({ token: text(200) }),
      output: type({ trip: SharedTrip.or('null') }),
    }),
  },
  emergencies: {
    raise: route('account', 'POST /rides/{id}/emergency', {
      summary: 'Alert the office. While that alert is open, another only updates its position',
      input: NewEmergency,
    }),
    list: route('operator', 'GET /operator/emergencies', {
      summary: 'Emergencies, newest first',
      input: IncidentsRequest,
      output: pageOf(Emergency),
    }),
    resolve: route('operator', 'POST /operator/emergencies/{id}/resolve', {
      summary: 'Mark an emergency as dealt with',
      input: ById.merge(Resolution),
    }),
  },
  reports: {
    file: route('account', 'POST /rides/{id}/reports', {
      summary: 'Report a ride or its chat. Its rider and driver are then kept apart',
      input: ById.merge(NewReport),
    }),
    list: route('operator', 'GET /operator/reports', {
      summary: 'Reports, newest first',
      input: IncidentsRequest,
      output: pageOf(Report),
    }),
    resolve: route('operator', 'POST /operator/reports/{id}/resolve', {
      summary: 'Mark a report as dealt with, and tell whoever made it',
      input: ById.merge(Resolution),
    }),
    unblock: route('operator', 'DELETE /operator/reports/{id}/block', {
      summary: 'Let whoever made a report be matched with the other side again, and tell them',
      input: ById,
    }),
  },
};
