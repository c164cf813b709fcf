import { accountRefusals, hasProfile } from '@island-ride/core/accounts';
import { type Money, toCents } from '@island-ride/core/money';
import { refusals } from '@island-ride/core/protocol';
import {
  addressFor,
  deliveryFeeFor,
  MAX_OPEN_ORDERS,
  type NewOrder,
  type Order,
  orderAllows,
  type OrderEdit,
  storeRefusals,
  type TakenOrder,
  totalsOf,
} from '@island-ride/core/store';
import { iso } from '@island-ride/core/time';
import { type InsertObject, sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { json, type Tables } from '../../../db';
import { lockUser } from '../../accounts';
import { logChange } from '../../audit';
import { readFareConfig } from '../../fares';
import { notify } from '../../notifications';
import { exchangeStock } from '../products/stock';
import { orderDeeds } from './deeds';
import { orderNotices } from './notices';
import { consoleOrders, customer, lockOrder, toOrder } from './reading';
import { announceOrder, updateOrder } from './writing';

interface Request extends Pick<NewOrder, 'lines' | 'fulfilment' | 'paymentMethod'> {
  customer: Order['customer'];
  address?: string | null;
  total?: Money;
}

type Priced = 'lines' | 'delivery_fee_cents' | 'total_cents';
type Terms = Pick<
  InsertObject<Tables, 'orders'>,
  Priced | 'fulfilment' | 'address' | 'payment_method' | 'search_words'
>;

/** Takes an order's stock and prices it. Refuses a total that differs from the one that was seen. */
async function agreeTerms(tx: Change, request: Request, before?: Order): Promise<Terms> {
  const { fulfilment } = request;
  const { fullName, phone } = request.customer;
  const address = addressFor(fulfilment, request.address);
  const fee = deliveryFeeFor((await readFareConfig(tx.db)).deliveryFee, before);
  const lines = await exchangeStock(tx, { held: before?.lines, wanted: request.lines });
  const { deliveryFee, total } = totalsOf(lines, fulfilment, fee);
  if (request.total && request.total !== total) throw refusals.PRICE_CHANGED({ price: total });

  const goods = lines.map(({ name }) => name);
  return {
    lines: json(lines),
    delivery_fee_cents: toCents(deliveryFee),
    total_cents: toCents(total),
    fulfilment,
    address,
    payment_method: request.paymentMethod,
    search_words: sql`person_words(${fullName}, ${phone}) || plain_words(${[address, ...goods].join(' ')})`,
  };
}

async function admitAccount(tx: Change, userId: string): Promise<Order['customer']> {
  const user = await lockUser(tx, userId);
  if (user.suspended) throw accountRefusals.ACCOUNT_SUSPENDED();
  if (!hasProfile(user)) throw accountRefusals.PROFILE_INCOMPLETE();
  const open = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('user_id', '=', userId)
    .where('open', '=', true)
    .execute();
  if (open.length >= MAX_OPEN_ORDERS) {
    throw storeRefusals.TOO_MANY_OPEN_ORDERS({ max: MAX_OPEN_ORDERS });
  }
  return user;
}

export async function placeOrder(tx: Change, id: string, request: TakenOrder): Promise<Order> {
  const { userId, caller } = request;
  const buyer = userId ? await admitAccount(tx, userId) : caller;
  if (!buyer || (userId && caller)) {
    throw refusals.INVALID_INPUT({ cause: 'give either userId or caller' });
  }

  const row = await tx.db
    .insertInto('orders')
    .values({
      ...(await agreeTerms(tx, { ...request, customer: buyer })),
      id,
      user_id: userId,
      caller,
      status: 'placed',
      history: json([{ status: 'placed' as const, at: iso(tx.now) }]),
      created_at: tx.now,
    })
    .returningAll()
    .returning(customer)
    .executeTakeFirstOrThrow();
  const order = toOrder(row);
  announceOrder(tx, order);
  await notify(tx, orderNotices.newStatus(order));
  return order;
}

export async function takeOrder(
  tx: Change,
  operator: Caller,
  id: string,
  request: TakenOrder,
): Promise<void> {
  await logChange(tx, operator, orderDeeds.took(await placeOrder(tx, id, request)));
}

/** Lines that the order already has keep the price that was agreed. */
export async function editOrder(
  tx: Change,
  operator: Caller,
  { id, caller, total, ...edit }: OrderEdit & { id: string },
): Promise<Order> {
  const before = await lockOrder(consoleOrders(tx.db), id);
  if (!orderAllows(before, 'edit'))
    throw storeRefusals.WRONG_ORDER_STATUS({ status: before.status });
  if (caller && before.userId) {
    throw refusals.INVALID_INPUT({ cause: "an account's order has no caller" });
  }

  const request = { ...before, ...edit, total, customer: caller ?? before.customer };
  const order = await updateOrder(tx, before, {
    ...(await agreeTerms(tx, request, before)),
    caller,
  });
  const paysAlike = order.total === before.total && order.paymentMethod === before.paymentMethod;
  if (before.paymentState === 'paid' && !paysAlike) throw storeRefusals.ORDER_ALREADY_PAID();

  if (!isDeepStrictEqual({ ...order, version: before.version }, before)) {
    await notify(tx, orderNotices.edited(order));
    await logChange(tx, operator, orderDeeds.edited(before, order));
  }
  return order;
}
