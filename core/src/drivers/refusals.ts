import { defineRefusals } from '../protocol';

export const driverRefusals = defineRefusals({
  DRIVER_NOT_APPROVED: [403, 'The office has not approved you to drive'],
  DRIVER_ON_TRIP: [409, 'The trip under way must finish first'],
  STEPS_UNSENT: [409, 'Steps of a trip are still waiting on the phone'],
});
