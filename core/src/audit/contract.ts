import { type } from 'arktype';
import { pageOf, route, SearchRequest } from '../protocol';

const FieldChange = type({ field: 'string', from: 'string', to: 'string' });
export type FieldChange = typeof FieldChange.infer;

export const LogEntry = type({
  id: 'string',
  /** Null once that operator's data has been deleted. */
  operatorName: 'string | null',
  /** What was done, in the reader's language. */
  summary: 'string',
  /** Whom it was done to, while their account exists. */
  personName: 'string | null',
  changes: FieldChange.array(),
  at: 'string',
});
export type LogEntry = typeof LogEntry.infer;

export const auditContract = {
  list: route('operator', 'GET /operator/log', {
    summary: 'Which operator changed what, newest first',
    input: SearchRequest,
    output: pageOf(LogEntry),
  }),
};
