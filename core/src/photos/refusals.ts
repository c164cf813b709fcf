import { defineRefusals } from '../protocol';

export const photoRefusals = defineRefusals({});
