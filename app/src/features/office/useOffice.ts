import type { Office } from '@island-ride/core/office';
import { useRead } from '../../api';

/** Kept on the phone, since its number matters most when there is no connection. */
export function useOffice(): Office | undefined {
  return useRead('office.get', undefined, { keep: true, steady: true }).data;
}
