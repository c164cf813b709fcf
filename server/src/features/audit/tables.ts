import type { FieldChange } from '@island-ride/core/audit';
import type { Translated } from '@island-ride/core/language';
import type { GeneratedAlways } from 'kysely';

/** In each language where they are already put into words. */
export type LoggedChanges = FieldChange[] | Translated<FieldChange[]>;

declare module '../../db/tables' {
  interface Tables {
    operator_log: {
      seq: GeneratedAlways<number>;
      operator_id: string | null;
      person_id: string | null;
      summary: Translated<string>;
      changes: LoggedChanges;
      at: Date;
    };
  }
}
