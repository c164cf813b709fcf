import { formatPhone } from '@island-ride/core/accounts';
import type { Language } from '@island-ride/core/language';
import { PAYMENT_WORDS, wordPayment } from '@island-ride/core/payments';
import { islandDay, islandTime } from '@island-ride/core/time';
import { type Guest, TOUR_STATUS_WORDS } from '@island-ride/core/tours';
import type { Db } from '../../db';
import { column, type ExportColumn, writeSheet } from '../../spreadsheets';
import { guestsOf } from './guests';
import { readSlot } from './slots';

const COLUMNS: ExportColumn<Guest>[] = [
  column('Reference', 'Referencia', (guest) => guest.reference),
  column('Name', 'Nombre', (guest) => guest.fullName),
  column('Phone', 'Teléfono', (guest) => formatPhone(guest.phone)),
  column('People', 'Personas', (guest) => guest.people),
  column('Total (EC$)', 'Total (EC$)', (guest) => ({ amount: guest.total })),
  column(
    'Pays by',
    'Forma de pago',
    (guest, language) => PAYMENT_WORDS[language][guest.paymentMethod],
  ),
  column('Payment', 'Pago', (guest, language) => wordPayment(guest, language)),
  column('Status', 'Estado', (guest, language) => TOUR_STATUS_WORDS[language][guest.status]),
  column('Checked in', 'Llegó', (guest) => guest.checkedIn),
  column('Tour', 'Tour', (guest) => guest.tour.title),
  column('Starts', 'Salida', (guest) => new Date(guest.startsAt)),
];

export async function writeGuestSheet(db: Db, slotId: string, language: Language): Promise<File> {
  const { startsAt } = await readSlot(db, slotId);
  const name = `guests-${islandDay(startsAt)}-${islandTime(startsAt).replace(':', '')}`;
  return writeSheet({ name, language }, COLUMNS, await guestsOf(db, slotId));
}
