import type { User } from '../accounts';
import { wordFareBasis, wordFareLine } from '../fares';
import { formatDate, translated } from '../language';
import { formatInBoth, formatXcd } from '../money';
import { islandTime } from '../time';
import type { Ride } from './schemas';

const TEXT = translated({
  en: {
    title: (reference: string) => `Island Ride receipt ${reference}`,
    islandTime: 'island time',
    from: 'From',
    to: 'To',
    driver: 'Driver',
    total: 'Total',
    payment: {
      cash: { paid: 'Paid in cash', due: 'To pay in cash' },
      card: { paid: 'Paid by card', due: 'To pay by card' },
    },
  },
  es: {
    title: (reference) => `Recibo ${reference} de Island Ride`,
    islandTime: 'hora de las islas',
    from: 'Desde',
    to: 'Hasta',
    driver: 'Conductor',
    total: 'Total',
    payment: {
      cash: { paid: 'Pagado en efectivo', due: 'Por pagar en efectivo' },
      card: { paid: 'Pagado con tarjeta', due: 'Por pagar con tarjeta' },
    },
  },
});

/** A completed ride's receipt in plain text, the same whether it is shared or e-mailed. */
export function writeReceipt(
  ride: Ride,
  { language, showUsd }: Pick<User, 'language' | 'showUsd'>,
): { title: string; text: string } {
  const words = TEXT[language];
  const price = showUsd ? formatInBoth : formatXcd;
  const { pickup, dropoff, driver, fareBasis } = ride;
  const title = words.title(ride.reference);
  const when = ride.startedAt ?? ride.pickupAt ?? ride.requestedAt;
  const total = ride.fareFinal ?? ride.fareEstimate;

  const paragraphs = [
    [title, `${formatDate(when, language)}, ${islandTime(when)} (${words.islandTime})`],
    [
      pickup && `${words.from}: ${pickup.address}`,
      dropoff && `${words.to}: ${dropoff.address}`,
      driver && `${words.driver}: ${driver.fullName}, ${driver.vehiclePlate}`,
    ],
    ride.fareLines.map((line) => `${wordFareLine(line, language)}: ${price(line.amount)}`),
    [
      `${words.total}: ${price(total)}`,
      words.payment[ride.paymentMethod][ride.paymentState === 'paid' ? 'paid' : 'due'],
    ],
    [fareBasis && wordFareBasis(fareBasis, language).explanation],
  ];
  const text = paragraphs.map((lines) => lines.filter(Boolean).join('\n'));
  return { title, text: text.filter(Boolean).join('\n\n') };
}
