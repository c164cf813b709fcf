import { ById, pageOf, route } from '../protocol';
import { Crossing, NewCrossing } from './crossings';
import {
  ArrivalRequest,
  BoatChange,
  LaterBoat,
  NewPassage,
  NewTourRide,
  OpenJourneys,
  Passage,
  PassageQuote,
  PassageRequest,
  TimedQuote,
  TourRide,
  TourRideTerms,
  WayBack,
  WayBackRequest,
} from './schemas';

export const journeysContract = {
  open: route('account', 'GET /journeys', {
    summary: "The rider's rides to tours and trips between the islands that have not ended",
    output: OpenJourneys,
  }),
  quoteArrival: route('anyone', 'POST /quotes/arrival', {
    summary: 'When a ride must leave to arrive by a time, and its price',
    input: ArrivalRequest,
    output: TimedQuote,
  }),
  timeWayBack: route('anyone', 'POST /quotes/way-back', {
    summary: 'When someone who sets off at a time reaches a port, by road and any boat',
    input: WayBackRequest,
    output: WayBack,
  }),
  tourRides: {
    book: route('customer', 'POST /tour-bookings/{id}/rides', {
      summary: "Book a ride to a tour's meeting point. Takes an Idempotency-Key",
      input: ById.merge(NewTourRide),
      output: TourRide,
    }),
    move: route('customer', 'POST /tour-rides/{id}/move', {
      summary: 'Move a ride after its tour has moved',
      input: ById.merge(TourRideTerms),
      output: TourRide,
    }),
    keep: route('account', 'POST /tour-rides/{id}/keep', {
      summary: 'Keep a ride as it is, though its tour has changed',
      input: ById,
    }),
  },
  passages: {
    quote: route('anyone', 'POST /quotes/passage', {
      summary: 'Taxi, boat and taxi by each crossing, the best first. Empty with no timetable',
      input: PassageRequest,
      output: pageOf(PassageQuote),
    }),
    book: route('customer', 'POST /passages', {
      summary: 'Book the taxis on both sides of a boat, or neither. Takes an Idempotency-Key',
      input: NewPassage,
      output: Passage,
    }),
    laterBoats: route('account', 'GET /passages/{id}/later-boats', {
      summary: 'The next boats to the same pier',
      input: ById,
      output: pageOf(LaterBoat),
    }),
    changeBoat: route('customer', 'POST /passages/{id}/boat', {
      summary: 'Move the second taxi to meet a later boat',
      input: ById.merge(BoatChange),
      output: Passage,
    }),
  },
  crossings: {
    list: route('anyone', 'GET /crossings', {
      summary: 'The boats between the islands, with their timetables',
      output: pageOf(Crossing),
    }),
    create: route('operator', 'POST /operator/crossings', {
      summary: 'Add a crossing. Takes an Idempotency-Key',
      input: NewCrossing,
      output: Crossing,
    }),
    edit: route('operator', 'PATCH /operator/crossings/{id}', {
      summary: 'Edit a crossing. Riders whose boat changes are told',
      input: ById.merge(NewCrossing.partial()),
      output: Crossing,
    }),
    remove: route('operator', 'DELETE /operator/crossings/{id}', {
      summary: 'Delete a crossing. Booked taxis stand, and their riders are told',
      input: ById,
    }),
  },
};
