import { type } from 'arktype';
import { Phone } from '../accounts';
import { Closure, ClosurePlan, NewClosure } from '../closures';
import { ById, Id, pageOf, PageRequest, route, text } from '../protocol';
import { CancelReason, Ride } from '../rides';
import {
  Board,
  CallerRide,
  ClosurePreview,
  DayFigures,
  Days,
  DeskAttention,
  DeskDriver,
  Fleet,
  MAX_BOARD_RIDES,
  RideSearch,
  RideStanding,
} from './schemas';

export const deskContract = {
  board: route('operator', 'GET /operator/desk', {
    summary: 'Live rides and those due within a day, with the ones that need the office first',
    input: type({ 'limit?': `1 <= number.integer <= ${MAX_BOARD_RIDES}` }),
    output: Board,
  }),
  attention: route('operator', 'GET /operator/desk/attention', {
    summary: 'Stuck rides, and how many callers are still to be told of a closure',
    output: DeskAttention,
  }),
  fleet: route('operator', 'GET /operator/desk/fleet', {
    summary: 'Where the drivers on duty and the waiting riders are',
    output: Fleet,
  }),
  driver: route('operator', 'GET /operator/desk/fleet/{id}', {
    summary: 'Who a driver on the map is, and what they are doing',
    input: ById,
    output: DeskDriver,
  }),
  lastCall: route('operator', 'GET /operator/desk/caller', {
    summary: 'The last ride that was booked for a phone number',
    input: type({ phone: Phone }),
    output: type({ lastRide: Ride.or('null') }),
  }),
  figures: route('operator', 'GET /operator/desk/figures', {
    summary: 'Rides, unmatched requests and takings for each of the last `days`, oldest first',
    input: type({ days: '1 <= number.integer <= 90' }),
    output: pageOf(DayFigures),
  }),
  rides: {
    list: route('operator', 'GET /operator/rides', {
      summary: 'Every ride, newest first. `search` takes a reference, a name or a phone number',
      input: RideSearch,
      output: pageOf(Ride),
    }),
    export: route('operator', 'GET /operator/rides.csv', {
      summary: 'The rides of a period as a spreadsheet',
      input: Days,
      output: type('File'),
    }),
    book: route('operator', 'POST /operator/rides', {
      summary: 'Book for a caller who has no account. Takes an Idempotency-Key',
      input: CallerRide,
      output: Ride,
    }),
    standing: route('operator', 'GET /operator/rides/{id}/standing', {
      summary: 'What is wrong with a ride, and who could take it. `search` narrows the drivers',
      input: ById.merge({ 'search?': text(100) }),
      output: RideStanding,
    }),
    offer: route('operator', 'POST /operator/rides/{id}/offer', {
      summary: 'Offer a requested ride to a chosen driver',
      input: ById.merge({ driverId: Id }),
      output: Ride,
    }),
    reserve: route('operator', 'POST /operator/rides/{id}/reservation', {
      summary: 'Reserve a scheduled ride for a chosen driver',
      input: ById.merge({ driverId: Id }),
      output: Ride,
    }),
    settle: route('operator', 'POST /operator/rides/{id}/settle', {
      summary: 'Complete a stuck or disputed ride at its estimate',
      input: ById.merge({ reason: CancelReason }),
      output: Ride,
    }),
    dismissDispute: route('operator', 'POST /operator/rides/{id}/dismiss-dispute', {
      summary: "Let a rider's disputed cancellation stand",
      input: ById,
      output: Ride,
    }),
  },
  storm: {
    preview: route('operator', 'POST /operator/closures/preview', {
      summary: 'What a closure would cancel',
      input: ClosurePlan,
      output: ClosurePreview,
    }),
    close: route('operator', 'POST /operator/closures', {
      summary: 'Close islands for a period, and cancel what is booked. Takes an Idempotency-Key',
      input: NewClosure,
      output: Closure,
    }),
    reopen: route('operator', 'DELETE /operator/closures/{id}', {
      summary: 'End a closure now. What it cancelled stays cancelled',
      input: ById,
    }),
    calls: route('operator', 'GET /operator/closure-calls', {
      summary: 'Rides that a closure cancelled, whose callers have not been told yet',
      input: PageRequest,
      output: pageOf(Ride),
    }),
    markTold: route('operator', 'DELETE /operator/closure-calls/{id}', {
      summary: "Record that a cancelled ride's caller has been told",
      input: ById,
    }),
  },
};
