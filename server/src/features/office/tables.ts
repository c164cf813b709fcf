import type { Office } from '@island-ride/core/office';

declare module '../../db/tables' {
  interface Tables {
    /** Always exactly one row. */
    office: Office;
  }
}
