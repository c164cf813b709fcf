import { defineRefusals } from '../protocol';

export const privacyRefusals = defineRefusals({
  DELETION_NOT_REQUESTED: [409, 'No request to delete this account stands'],
  NUMBER_UNCHECKED: [409, 'Say whether the bookings under the phone number are their own'],
  WAITS_FOR_RIDE: [409, 'The deletion waits for ride {reference}, which is live'],
  WAITS_FOR_INCIDENT: [409, 'The deletion waits for a report or emergency on ride {reference}'],
  WAITS_FOR_ORDER: [409, 'The deletion waits for order {reference}, which is under way'],
  WAITS_FOR_ORDER_REFUND: [409, 'The deletion waits for the refund of order {reference}'],
  WAITS_FOR_TOUR_REFUND: [409, 'The deletion waits for the refund of tour booking {reference}'],
});
