import { defineRefusals } from '../protocol';

export const rideRefusals = defineRefusals({
  TOO_MANY_LIVE_RIDES: [409, 'You already have {max} rides under way'],
  TOO_MANY_SCHEDULED_RIDES: [409, 'You already have {max} rides booked ahead'],
  OFFER_GONE: [409, 'This offer is no longer open'],
  WRONG_RIDE_STATUS: [409, 'That cannot be done while the ride is {status}'],
  REASON_REQUIRED: [422, 'Give a reason for cancelling'],
  NO_SHOW_TOO_EARLY: [409, 'Wait 5 minutes after arriving before reporting a no-show'],
  ALREADY_PAID: [409, 'This ride is already paid'],
  NOT_A_CARD_RIDE: [409, 'Only a card payment can fail'],
  ALREADY_RATED: [409, 'You have already rated this ride'],
  CHAT_CLOSED: [409, 'Chat is open only while a driver has the ride'],
  CHAT_FULL: [409, 'A ride holds at most {max} messages'],
  PICKUP_TOO_SOON: [422, 'Choose a pickup time at least 30 minutes from now'],
  PICKUP_TOO_FAR_AHEAD: [422, 'Choose a pickup time within 90 days'],
  RETURN_TOO_SOON: [422, 'Choose a return time after the first trip arrives'],
  ALREADY_RESERVED: [409, 'Another driver has reserved this ride'],
  RESERVATION_CLASH: [409, 'This ride clashes with another of yours'],
  TOO_EARLY_TO_SET_OFF: [409, 'You can set off from 60 minutes before the pickup time'],
  DRIVER_UNAVAILABLE: [409, 'That driver cannot take this ride now'],
  TOO_MANY_RECEIPTS: [429, 'Too many receipts were e-mailed. Try again in an hour'],
  RIDE_IS_LIVE: [409, 'Ride {reference} must end first'],
});
