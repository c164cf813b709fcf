import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    photos: { id: Generated<string>; small: Buffer; large: Buffer; created_at: Date };
  }
}
