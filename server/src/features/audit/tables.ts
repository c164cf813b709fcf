import type { FieldChange } from '@island-ride/core/audit';
import type { Translated } from '@island-ride/core/language';
import type { GeneratedAlways } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    operator_log: {
      seq: GeneratedAlways<number>;
      operator_id: string | null;
      person_id: string | null;
      summary: Translated<string>;
      changes: FieldChange[];
      at: Date;
    };
  }
}
