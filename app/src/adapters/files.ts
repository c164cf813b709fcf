import type { Files } from '../ports';

export const files = {} as Files;
