import { nameOf } from '@island-ride/core/accounts';
import Building from 'lucide-react-native/icons/building';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { usePriceText } from '../../../../ui';
import { useOffice } from '../../../office';
import { type AttentionItem, useAttention } from '../../attention';
import { useWaiting } from '../../useWaiting';
import { homeText } from './text';

type Look = Pick<AttentionItem, 'icon' | 'urgency'>;

interface Kind<Thing> extends Look {
  one: (thing: Thing) => Omit<AttentionItem, keyof Look>;
  rest: { key: string; title: (count: number) => string; onPress: () => void };
}

/** A row for each thing that the server listed, and one for all that it only counted. */
function rowsFor<Thing>(
  { count, items }: { count: number; items: Thing[] },
  { one, rest, ...look }: Kind<Thing>,
): AttentionItem[] {
  const rows = items.map((thing) => ({ ...look, ...one(thing) }));
  const more = count - items.length;
  return more > 0 ? [...rows, { ...look, ...rest, title: rest.title(more), count: more }] : rows;
}

export function WaitingWork(): null {
  const go = useNavigator();
  const text = useText(homeText);
  const price = usePriceText();
  const lacksPhone = useOffice()?.phone === '';
  const addPhone: AttentionItem = {
    ...text.noOfficePhone,
    key: 'office',
    icon: Building,
    urgency: 'soon',
    onPress: () => go.navigate('ConsoleOffice'),
  };

  useAttention(useWaiting(), (waiting) => [
    ...rowsFor(waiting.orders, {
      icon: Package,
      urgency: 'now',
      one: ({ id, reference, customer, total }) => ({
        key: id,
        title: text.newOrder(reference),
        detail: `${customer.fullName} · ${price(total)}`,
        onPress: () => go.navigate('ConsoleOrder', { id }),
      }),
      rest: { key: 'orders', title: text.moreOrders, onPress: () => go.navigate('ConsoleOrders') },
    }),
    ...rowsFor(waiting.drivers, {
      icon: CarTaxiFront,
      urgency: 'soon',
      one: ({ userId, ...driver }) => ({
        key: userId,
        title: text.driverWaiting(nameOf(driver)),
        detail: `${driver.vehicleMake} · ${driver.vehiclePlate}`,
        onPress: () => go.navigate('ConsoleDriver', { userId }),
      }),
      rest: {
        key: 'drivers',
        title: text.moreDrivers,
        onPress: () => go.navigate('ConsoleDrivers', { status: 'pending' }),
      },
    }),
    ...rowsFor(waiting.orderRefunds, {
      icon: HandCoins,
      urgency: 'soon',
      one: ({ id, reference, customer, total }) => ({
        key: `refund ${id}`,
        title: text.orderRefund(reference),
        detail: `${customer.fullName} · ${price(total)}`,
        onPress: () => go.navigate('ConsoleOrder', { id }),
      }),
      rest: {
        key: 'order refunds',
        title: text.moreOrderRefunds,
        onPress: () => go.navigate('ConsoleOrders'),
      },
    }),
    ...rowsFor(waiting.tourRefunds, {
      icon: HandCoins,
      urgency: 'soon',
      one: ({ id, reference, fullName, total }) => ({
        key: `refund ${id}`,
        title: text.tourRefund(reference),
        detail: `${fullName} · ${price(total)}`,
        onPress: () => go.navigate('ConsoleTourBooking', { id }),
      }),
      rest: {
        key: 'tour refunds',
        title: text.moreTourRefunds,
        onPress: () => go.navigate('ConsoleTours', { view: 'refunds' }),
      },
    }),
    ...(lacksPhone ? [addPhone] : []),
  ]);
  return null;
}
