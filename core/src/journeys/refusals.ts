import { defineRefusals } from '../protocol';

export const journeyRefusals = defineRefusals({});
