import { type } from 'arktype';
import { Fixes, MAX_FIXES_BYTES } from '../drivers';
import { Price } from '../money';
import { ById, Instant, pageOf, PageRequest, route, text } from '../protocol';
import { ChatMessage, FlightNumber, Leg, MessageText, NewRating, NewRide, Ride } from './schemas';

/** `at` is when the driver tapped, for a step that waited for signal. */
const Step = ById.merge({ 'at?': Instant });

export const CancelReason = text(300);

export const ridesContract = {
  book: route('customer', 'POST /rides', {
    summary: 'Book a ride, for now or for `pickupAt`. Takes an Idempotency-Key',
    input: NewRide,
    output: Ride,
  }),
  list: route('account', 'GET /rides', {
    summary: 'Rides taken or driven, newest first',
    input: PageRequest.merge({ 'as?': "'rider' | 'driver'" }),
    output: pageOf(Ride),
  }),
  open: route('account', 'GET /rides/open', {
    summary: "The rider's live and scheduled rides, soonest first",
    output: pageOf(Ride),
  }),
  get: route('account', 'GET /rides/{id}', { summary: 'One ride', input: ById, output: Ride }),
  leg: route('account', 'GET /rides/{id}/leg', {
    summary: 'The way from the car to its next stop',
    input: ById,
    output: Leg,
  }),
  reschedule: route('account', 'POST /rides/{id}/reschedule', {
    summary: 'Move a ride that was booked ahead, at a new quote',
    input: ById.merge({ pickupAt: Instant, fareEstimate: Price, 'flightNumber?': FlightNumber }),
    output: Ride,
  }),
  reserve: route('driver', 'POST /rides/{id}/reservation', {
    summary: 'Reserve a scheduled ride',
    input: ById,
  }),
  giveBack: route('driver', 'DELETE /rides/{id}/reservation', {
    summary: 'Give a reserved ride back',
    input: ById,
  }),
  accept: route('driver', 'POST /rides/{id}/accept', {
    summary: 'Accept an offer, or set off for a reserved ride',
    input: ById,
    output: Ride,
  }),
  decline: route('driver', 'POST /rides/{id}/decline', {
    summary: 'Decline an offer',
    input: ById,
  }),
  arrive: route('driver', 'POST /rides/{id}/arrive', {
    summary: 'Arrive at the pickup',
    input: Step,
    output: Ride,
  }),
  start: route('driver', 'POST /rides/{id}/start', {
    summary: 'Start the trip',
    input: Step,
    output: Ride,
  }),
  complete: route('driver', 'POST /rides/{id}/complete', {
    summary: 'End the trip, with the fixes that the phone has not seen stored',
    input: Step.merge({ 'fixes?': Fixes }),
    output: Ride,
    maxBytes: MAX_FIXES_BYTES,
  }),
  cancel: route('account', 'POST /rides/{id}/cancel', {
    summary: 'Cancel a ride. Once a driver has it, that takes a reason',
    input: ById.merge({ 'reason?': CancelReason }),
    output: Ride,
  }),
  recordPayment: route('account', 'POST /rides/{id}/payment', {
    summary: "As the ride's driver or an operator, record the payment",
    input: Step.merge({ paymentState: "'paid' | 'failed'" }),
    output: Ride,
  }),
  payCash: route('account', 'POST /rides/{id}/pay-cash', {
    summary: 'Switch an unpaid ride to cash',
    input: ById,
    output: Ride,
  }),
  rate: route('account', 'POST /rides/{id}/rating', {
    summary: 'Rate the other side of a completed ride',
    input: ById.merge(NewRating),
    output: Ride,
  }),
  emailReceipt: route('account', 'POST /rides/{id}/receipt', {
    summary: "E-mail a completed ride's receipt to its rider",
    input: ById,
  }),
  sendFixes: route('driver', 'POST /driver/fixes', {
    summary: 'Report positions. They are stored when this answers',
    input: type({ fixes: Fixes }),
    maxBytes: MAX_FIXES_BYTES,
  }),
  messages: {
    list: route('account', 'GET /rides/{id}/messages', {
      summary: "A ride's chat, newest first",
      input: ById.merge(PageRequest),
      output: pageOf(ChatMessage),
    }),
    send: route('account', 'POST /rides/{id}/messages', {
      summary: 'Send a message. Takes an Idempotency-Key',
      input: ById.merge({ text: MessageText }),
      output: ChatMessage,
    }),
  },
};
