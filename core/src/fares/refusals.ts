import { defineRefusals } from '../protocol';

export const fareRefusals = defineRefusals({});
