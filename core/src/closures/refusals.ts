import { defineRefusals } from '../protocol';

export const closureRefusals = defineRefusals({
  ISLAND_CLOSED: [409, '{island} is closed at that time: {message}'],
});
