import { type } from 'arktype';
import { Email, FullName, Phone, User } from '../accounts';
import { Driver, DriverStatus, Vehicle } from '../drivers';
import { SearchRequest } from '../protocol';
import { Order } from '../store';
import { Guest } from '../tours';

/** A driver as the office sees them. */
export const ListedDriver = Driver.merge(User.pick('email', 'fullName', 'phone')).merge({
  accountSuspended: 'boolean',
});
export type ListedDriver = typeof ListedDriver.infer;

export const DriverSearch = SearchRequest.merge({ 'status?': DriverStatus });
export type DriverSearch = typeof DriverSearch.infer;

const Contact = type({ fullName: FullName, phone: Phone });

export const DriverDetails = Vehicle.merge(Contact);
export type DriverDetails = typeof DriverDetails.infer;

/** Someone who has given their own name and phone keeps them. */
export const NewDriver = Vehicle.merge({ email: Email }).merge(Contact.partial());
export type NewDriver = typeof NewDriver.infer;

export const AccountSearch = SearchRequest.merge({ 'only?': "'operators' | 'suspended'" });
export type AccountSearch = typeof AccountSearch.infer;

export const Account = User.merge({ driverStatus: DriverStatus.or('null') });
export type Account = typeof Account.infer;

export const NewOperator = type({ email: Email });

/** Each `count` is of all that wait, and `items` are a page of them. */
export const Waiting = type({
  drivers: { count: 'number', items: ListedDriver.array() },
  orders: { count: 'number', items: Order.array() },
  orderRefunds: { count: 'number', items: Order.array() },
  tourRefunds: { count: 'number', items: Guest.array() },
});
export type Waiting = typeof Waiting.infer;
