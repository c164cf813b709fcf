import { defineRefusals } from '../protocol';

export const operatorRefusals = defineRefusals({});
