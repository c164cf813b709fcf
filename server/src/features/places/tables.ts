import type { KnownPlace } from '@island-ride/core/places';

declare module '../../db/tables' {
  interface Tables {
    /** The operator's places. One with the id of a bundled or extract place stands in for it. */
    place_edits: KnownPlace & {
      hidden: boolean;
      /** Counts every edit of any place, so the highest names the state of the whole table. */
      revision: number;
    };
  }
}
