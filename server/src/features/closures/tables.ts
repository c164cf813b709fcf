import type { Island } from '@island-ride/core/places';
import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    closures: {
      id: Generated<string>;
      islands: Island[];
      starts_at: Date;
      ends_at: Date;
      message: string;
    };
  }
}
