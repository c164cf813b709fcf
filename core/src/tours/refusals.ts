import { defineRefusals } from '../protocol';

export const tourRefusals = defineRefusals({});
