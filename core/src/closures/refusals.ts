import { defineRefusals } from '../protocol';

export const closureRefusals = defineRefusals({
  ISLAND_CLOSED: [409, '{island} is closed at that time: {message}'],
  REOPENS_TOO_SOON: [422, 'Choose a reopening time that is still to come, and after the closing'],
  REOPENS_TOO_LATE: [422, 'Choose a reopening time within {days} days'],
  TOO_MANY_CLOSURES: [409, 'There are already {max} closures. End one first'],
});
