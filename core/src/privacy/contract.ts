import { type } from 'arktype';
import { User } from '../accounts';
import { ByUserId, pageOf, PageRequest, route } from '../protocol';
import { ByPhone, CallerRecords, DeletionCase, DeletionRequest } from './schemas';

export const privacyContract = {
  download: route('account', 'GET /me/data', {
    summary: 'Everything stored about this account, as a JSON file',
    output: type('File'),
  }),
  requestDeletion: route('account', 'POST /me/deletion-request', {
    summary: 'Ask for this account and its data to be deleted',
    output: User,
  }),
  withdrawDeletion: route('account', 'DELETE /me/deletion-request', {
    summary: 'Withdraw the request for deletion',
    output: User,
  }),
  requests: {
    list: route('operator', 'GET /operator/deletion-requests', {
      summary: 'Requests for deletion, the nearest deadline first',
      input: PageRequest,
      output: pageOf(DeletionRequest),
    }),
    get: route('operator', 'GET /operator/deletion-requests/{userId}', {
      summary: 'A request for deletion, with what it waits for',
      input: ByUserId,
      output: DeletionCase,
    }),
    record: route('operator', 'POST /operator/deletion-requests', {
      summary: 'Record a request for deletion that was made to the office',
      input: ByUserId,
    }),
    complete: route('operator', 'POST /operator/deletion-requests/{userId}/complete', {
      summary: 'Anonymise the rides and delete the rest',
      // Anybody can put any number in a profile, so where bookings stand under it, the operator
      // must say whether they are this person's.
      input: ByUserId.merge({ 'ownsCallerRecords?': 'boolean' }),
    }),
  },
  callers: {
    find: route('operator', 'GET /operator/caller-records', {
      summary: 'What has been booked under a phone number, outside any account of its own',
      input: ByPhone,
      output: CallerRecords,
    }),
    erase: route('operator', 'POST /operator/caller-records/erase', {
      summary: "Anonymise a caller's rides and delete their orders",
      input: ByPhone,
    }),
  },
};
