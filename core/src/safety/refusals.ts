import { defineRefusals } from '../protocol';

export const safetyRefusals = defineRefusals({
  NO_TRIP_TO_SHARE: [409, 'A trip can be shared from when a driver accepts it until it ends'],
  NOBODY_TO_REPORT: [409, 'This ride has nobody else to report. Call the office instead'],
  TOO_MANY_REPORTS: [409, 'You have reported this ride {max} times. Call the office to add more'],
});
