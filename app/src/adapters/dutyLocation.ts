import type { DutyLocation } from '../ports';

export const createDutyLocation = (_serverUrl: string): DutyLocation => ({}) as DutyLocation;
