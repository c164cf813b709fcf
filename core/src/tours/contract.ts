import { type } from 'arktype';
import { PaymentRecord } from '../payments';
import { Island } from '../places';
import { ById, Day, Id, pageOf, PageRequest, route, SearchRequest, text } from '../protocol';
import { Guest, NewTourBooking, TourBooking } from './bookings';
import { ListedTour, NewSlot, NewTour, TitledSlot, Tour, TourSlot, TourWithSlots } from './schemas';
import { Series } from './series';

/** What the operator tells the guests. */
export const Cancellation = type({ 'reason?': text(200) });

const SlotsRequest = SearchRequest.merge({ 'from?': Day });
export type SlotsRequest = typeof SlotsRequest.infer;

const BySlot = ById.merge({ slotId: Id });
export type BySlot = typeof BySlot.infer;

const bookings = {
  create: route('customer', 'POST /tour-bookings', {
    summary: 'Book seats on a slot. Takes an Idempotency-Key',
    input: NewTourBooking,
    output: TourBooking,
  }),
  list: route('account', 'GET /tour-bookings', {
    summary: "The account's tour bookings, newest first",
    input: PageRequest,
    output: pageOf(TourBooking),
  }),
  get: route('account', 'GET /tour-bookings/{id}', {
    summary: 'A tour booking, for its rider or an operator',
    input: ById,
    output: TourBooking,
  }),
  cancel: route('account', 'POST /tour-bookings/{id}/cancel', {
    summary: 'Cancel, up to 24 hours before the start, and release the seats',
    input: ById,
    output: TourBooking,
  }),
};

const tourConsole = {
  list: route('operator', 'GET /operator/tours', {
    summary: 'Tours, hidden ones included, or else the retired ones',
    input: SearchRequest.merge({ 'retired?': 'boolean' }),
    output: pageOf(ListedTour),
  }),
  get: route('operator', 'GET /operator/tours/{id}', {
    summary: 'A tour, whether or not it is on offer',
    input: ById,
    output: Tour,
  }),
  create: route('operator', 'POST /operator/tours', {
    summary: 'Create a tour',
    input: NewTour,
    output: Tour,
  }),
  edit: route('operator', 'PATCH /operator/tours/{id}', {
    summary: 'Change the fields that are sent. Guests are told of a new meeting point',
    input: NewTour.partial().merge(ById),
    output: Tour,
  }),
  delete: route('operator', 'DELETE /operator/tours/{id}', {
    summary: 'Delete a tour. One that was ever booked is retired, and its bookings stand',
    input: ById,
  }),
};

const slots = {
  list: route('operator', 'GET /operator/slots', {
    summary: 'The slots of all tours from a day on, today by default, soonest first',
    input: SlotsRequest,
    output: pageOf(TitledSlot),
  }),
  ofTour: route('operator', 'GET /operator/tours/{id}/slots', {
    summary: 'The slots of one tour from a day on, today by default, soonest first',
    input: SlotsRequest.merge(ById),
    output: pageOf(TitledSlot),
  }),
  add: route('operator', 'POST /operator/tours/{id}/slots', {
    summary: 'Add a slot',
    input: NewSlot.merge(ById),
    output: TourSlot,
  }),
  addSeries: route('operator', 'POST /operator/tours/{id}/series', {
    summary: 'Add a slot on chosen weekdays for up to a year, skipping those that exist',
    input: Series.merge(ById),
    output: type({ added: 'number', skipped: 'number' }),
  }),
  edit: route('operator', 'PATCH /operator/tours/{id}/slots/{slotId}', {
    summary: "Change a slot's capacity, or move it and tell its guests",
    input: NewSlot.partial().merge(BySlot),
    output: TourSlot,
  }),
  delete: route('operator', 'DELETE /operator/tours/{id}/slots/{slotId}', {
    summary: 'Delete a slot. One that was ever booked is cancelled, and its guests are told',
    input: Cancellation.merge(BySlot),
  }),
};

const guests = {
  list: route('operator', 'GET /operator/slots/{id}/guests', {
    summary: 'A slot with its guests by name, and those cancelled who had paid',
    input: ById,
    output: type({ slot: TitledSlot, guests: Guest.array() }),
  }),
  export: route('operator', 'GET /operator/slots/{id}/guests.csv', {
    summary: "A slot's guest list as a spreadsheet",
    input: ById,
    output: type('File'),
  }),
  find: route('operator', 'GET /operator/tour-bookings', {
    summary: 'Tour bookings, newest first, by reference, name or phone',
    input: SearchRequest.merge({ 'refundDue?': 'boolean' }),
    output: pageOf(Guest),
  }),
  get: route('operator', 'GET /operator/tour-bookings/{id}', {
    summary: 'A tour booking with its guest',
    input: ById,
    output: Guest,
  }),
  checkIn: route('operator', 'POST /operator/tour-bookings/{id}/check-in', {
    summary: 'Check a party in, or undo that',
    input: ById.merge({ checkedIn: 'boolean' }),
    output: Guest,
  }),
  recordPayment: route('operator', 'POST /operator/tour-bookings/{id}/payment', {
    summary: 'Record a payment or a refund',
    input: PaymentRecord.merge(ById),
    output: Guest,
  }),
  cancel: route('operator', 'POST /operator/tour-bookings/{id}/cancel', {
    summary: 'Cancel one booking, however late',
    input: Cancellation.merge(ById),
    output: Guest,
  }),
};

export const toursContract = {
  list: route('anyone', 'GET /tours', {
    summary: 'The tours on offer, newest first',
    input: SearchRequest.merge({ 'island?': Island }),
    output: pageOf(ListedTour),
  }),
  get: route('anyone', 'GET /tours/{id}', {
    summary: 'A tour with its next 60 slots, from now or from a later day',
    input: ById.merge({ 'from?': Day }),
    output: TourWithSlots,
  }),
  bookings,
  console: tourConsole,
  slots,
  guests,
};
