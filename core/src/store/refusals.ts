import { defineRefusals } from '../protocol';

export const storeRefusals = defineRefusals({});
