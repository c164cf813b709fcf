import type { Push } from '../ports';

/** Expo's push service does not reach browsers. Their accounts get e-mail instead. */
export const push: Push | undefined = undefined;
