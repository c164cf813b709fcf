import { defineRefusals } from '../protocol';

export const journeyRefusals = defineRefusals({
  BOAT_GONE: [409, 'That boat can no longer be caught. Choose another'],
  NO_TAXI_NEEDED: [422, 'Both ends are at the piers, so there is no taxi to book'],
  PIER_ELSEWHERE: [422, '{pier} is not on {island}'],
  TOO_MANY_CROSSINGS: [409, 'There can be at most {max} crossings'],
});
