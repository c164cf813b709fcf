import { defineRefusals } from '../protocol';

export const privacyRefusals = defineRefusals({});
