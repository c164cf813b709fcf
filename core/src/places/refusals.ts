import { defineRefusals } from '../protocol';

export const placeRefusals = defineRefusals({
  OFF_ISLAND: [422, 'Choose a point on St Kitts or Nevis'],
  TOO_CLOSE: [
    422,
    'Choose a point on St Kitts or Nevis\nPickup and drop-off must be at least 200 m apart',
  ],
  DIFFERENT_ISLANDS: [422, 'No car drives between the islands. Book a ride to the ferry instead'],
  TOO_MANY_PLACE_EDITS: [422, 'At most {max} places can be added or corrected'],
});
