import type { Topic } from '@island-ride/core/api';

/** The options of a read that shows drivers or accounts. */
export const ABOUT_PEOPLE: { alsoOn: Topic[] } = { alsoOn: ['accounts', 'drivers'] };
