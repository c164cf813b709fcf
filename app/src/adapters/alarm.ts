import type { Alarm } from '../ports';

export const alarm = {} as Alarm;
