import { formatPhone } from '@island-ride/core/accounts';
import { type Language, translated } from '@island-ride/core/language';
import { islandDay, islandTime } from '@island-ride/core/time';
import type { Guest } from '@island-ride/core/tours';
import type { Db } from '../../db';
import { type ExportColumn, writeSheet } from '../../spreadsheets';
import { guestsOf } from './guests';
import { readSlot } from './slots';

const WORDS = translated({
  en: {
    confirmed: 'Confirmed',
    cancelled: 'Cancelled',
    completed: 'Completed',
    cash: 'Cash',
    card: 'Card',
    pending: 'Not paid yet',
    paid: 'Paid',
    refund_due: 'Refund due',
    refunded: 'Refunded',
  },
  es: {
    confirmed: 'Confirmada',
    cancelled: 'Cancelada',
    completed: 'Completada',
    cash: 'Efectivo',
    card: 'Tarjeta',
    pending: 'Pago pendiente',
    paid: 'Pagado',
    refund_due: 'Reembolso pendiente',
    refunded: 'Reembolsado',
  },
});

function column(en: string, es: string, cell: ExportColumn<Guest>['cell']): ExportColumn<Guest> {
  return { heading: { en, es }, cell };
}

const COLUMNS = [
  column('Reference', 'Referencia', (guest) => guest.reference),
  column('Name', 'Nombre', (guest) => guest.fullName),
  column('Phone', 'Teléfono', (guest) => formatPhone(guest.phone)),
  column('People', 'Personas', (guest) => guest.people),
  column('Total (EC$)', 'Total (EC$)', (guest) => ({ amount: guest.total })),
  column('Pays by', 'Forma de pago', (guest, language) => WORDS[language][guest.paymentMethod]),
  column('Payment', 'Pago', (guest, language) => WORDS[language][guest.paymentState]),
  column('Status', 'Estado', (guest, language) => WORDS[language][guest.status]),
  column('Checked in', 'Llegó', (guest) => guest.checkedIn),
  column('Tour', 'Excursión', (guest) => guest.tour.title),
  column('Starts', 'Salida', (guest) => new Date(guest.startsAt)),
];

export async function writeGuestSheet(db: Db, slotId: string, language: Language): Promise<File> {
  const { startsAt } = await readSlot(db, slotId);
  const name = `guests-${islandDay(startsAt)}-${islandTime(startsAt).replace(':', '')}`;
  return writeSheet({ name, language }, COLUMNS, await guestsOf(db, slotId));
}
