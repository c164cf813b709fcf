import { User } from '../accounts';
import { ByUserId, pageOf, PageRequest, route } from '../protocol';
import { Rating } from '../rides';
import {
  Account,
  AccountSearch,
  DriverDetails,
  DriverSearch,
  ListedDriver,
  NewDriver,
  NewOperator,
  Waiting,
} from './schemas';

const oneDriver = { input: ByUserId, output: ListedDriver };
const oneAccount = { input: ByUserId, output: Account };

export const operatorContract = {
  waiting: route('operator', 'GET /operator/waiting', {
    summary: 'The applications, new orders and refunds that wait for the office',
    output: Waiting,
  }),
  drivers: {
    list: route('operator', 'GET /operator/drivers', {
      summary: 'Drivers, newest first, by name, e-mail, phone, vehicle or plate',
      input: DriverSearch,
      output: pageOf(ListedDriver),
    }),
    get: route('operator', 'GET /operator/drivers/{userId}', { summary: 'A driver', ...oneDriver }),
    create: route('operator', 'POST /operator/drivers', {
      summary: 'Add an approved driver, making their account if they have none',
      input: NewDriver,
      output: ListedDriver,
    }),
    edit: route('operator', 'PATCH /operator/drivers/{userId}', {
      summary: "Edit a driver's name, phone or vehicle. An approval stands",
      input: DriverDetails.partial().merge(ByUserId),
      output: ListedDriver,
    }),
    delete: route('operator', 'DELETE /operator/drivers/{userId}', {
      summary: 'Take a driver off the list. Their account and past trips stay',
      input: ByUserId,
    }),
    approve: route('operator', 'POST /operator/drivers/{userId}/approve', {
      summary: 'Let a driver take rides',
      ...oneDriver,
    }),
    reject: route('operator', 'POST /operator/drivers/{userId}/reject', {
      summary: 'Turn an application down. It can be made again',
      ...oneDriver,
    }),
    suspend: route('operator', 'POST /operator/drivers/{userId}/suspend', {
      summary: 'Stop a driver taking rides until approved again. A trip under way can finish',
      ...oneDriver,
    }),
  },
  accounts: {
    list: route('operator', 'GET /operator/accounts', {
      summary: 'Accounts, newest first, by name, e-mail or phone',
      input: AccountSearch,
      output: pageOf(User),
    }),
    get: route('operator', 'GET /operator/accounts/{userId}', {
      summary: 'An account',
      ...oneAccount,
    }),
    ratings: route('operator', 'GET /operator/accounts/{userId}/ratings', {
      summary: 'The ratings that someone was given, as a driver or a rider, newest first',
      input: PageRequest.merge(ByUserId),
      output: pageOf(Rating),
    }),
    suspend: route('operator', 'POST /operator/accounts/{userId}/suspend', {
      summary: 'Stop an account booking and driving. A trip under way can finish',
      ...oneAccount,
    }),
    restore: route('operator', 'POST /operator/accounts/{userId}/restore', {
      summary: "Lift an account's suspension",
      ...oneAccount,
    }),
  },
  operators: {
    add: route('operator', 'POST /operator/operators', {
      summary: 'Make someone an operator, making their account if they have none',
      input: NewOperator,
      output: Account,
    }),
    remove: route('operator', 'DELETE /operator/operators/{userId}', {
      summary: 'Take the console from an operator, unless they are the last. Their account stays',
      input: ByUserId,
    }),
  },
};
