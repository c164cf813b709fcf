/** Each feature adds its own tables to this, in its `tables.ts`. */
export interface Tables {}
