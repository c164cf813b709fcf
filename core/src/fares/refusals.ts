import { defineRefusals } from '../protocol';

export const fareRefusals = defineRefusals({
  TARIFF_CHANGED: [409, 'Somebody else has just changed the tariff. Read it again'],
  ZONE_REPEATED: [422, 'The zone {name} is there twice'],
  ZONE_TANGLED: [422, 'The border of {name} crosses itself or encloses nothing'],
  FARE_WITHOUT_ZONE: [422, 'A fare names a zone that is not in the tariff'],
  FARE_REPEATED: [422, 'Two fares join the same zones. Give the way back as amountBack'],
});
