import { defineRefusals } from '../protocol';

export const tourRefusals = defineRefusals({
  SLOT_FULL: [409, 'Slot just filled'],
  SLOT_STARTED: [409, 'This slot has already started'],
  SLOT_ENDED: [409, 'This slot has already ended'],
  SLOT_WITHDRAWN: [409, 'This slot is no longer on offer'],
  SLOT_MOVED: [409, 'This slot has moved to another time. Nothing was booked'],
  TOO_MANY_TOUR_BOOKINGS: [409, 'An account can hold at most {max} open tour bookings'],
  TOO_LATE_TO_CANCEL_TOUR: [409, 'A tour can be cancelled up to 24 hours before it starts'],
  TOUR_BOOKING_CANCELLED: [409, 'This booking is cancelled'],
  TOUR_BOOKING_COMPLETED: [409, 'This tour has already taken place'],
  NO_TOUR_REFUND_DUE: [409, 'No refund is due on this booking'],
  MEETING_POINT_ELSEWHERE: [422, 'The meeting point is not on {island}'],
  SLOT_IN_PAST: [422, 'Choose a time that is still to come'],
  SLOT_EXISTS: [409, 'This tour already has a slot at that time'],
  CAPACITY_BELOW_SEATS_TAKEN: [409, 'Capacity cannot drop below the seats taken: {seatsTaken}'],
  SERIES_EMPTY: [422, 'No day fits these dates and weekdays'],
  SERIES_TOO_LONG: [422, 'A series can cover at most a year'],
});
