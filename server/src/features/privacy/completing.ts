import { translated } from '@island-ride/core/language';
import { privacyRefusals } from '@island-ride/core/privacy';
import type { Caller } from '../../caller';
import { change } from '../../change';
import type { Services } from '../../services';
import { lockUser, mailNow } from '../accounts';
import { logChange } from '../audit';
import { takeOperatorsTurn } from '../operator';
import { findCallerRecords } from './callers';
import { eraseCaller, erasePerson } from './personalData';

const farewell = translated({
  en: {
    subject: 'Your Island Ride data has been deleted',
    text: 'As you asked, we have deleted your account and its data. Past rides keep their amount, distance and date, with nothing that says who you are.\n\nWe no longer hold this address, so this is our last e-mail.',
  },
  es: {
    subject: 'Eliminamos tus datos de Island Ride',
    text: 'Como pediste, eliminamos tu cuenta y sus datos. Los viajes pasados conservan su importe, distancia y fecha, sin nada que diga quién eres.\n\nYa no guardamos esta dirección, así que este es nuestro último correo.',
  },
});

export async function completeDeletion(
  services: Services,
  operator: Caller,
  { userId, ownsCallerRecords }: { userId: string; ownsCallerRecords?: boolean },
): Promise<void> {
  const { email, language } = await change(services, async (tx) => {
    await takeOperatorsTurn(tx, operator);
    const user = await lockUser(tx, userId);
    if (!user.deletionRequestedAt) throw privacyRefusals.DELETION_NOT_REQUESTED();
    const { names } = await findCallerRecords(tx.db, user.phone);
    if (names.length > 0 && ownsCallerRecords === undefined)
      throw privacyRefusals.NUMBER_UNCHECKED();
    // Logged first, since operators can delete themselves.
    await logChange(tx, operator, {
      summary: { en: 'Completed a deletion request', es: 'Completó una solicitud de eliminación' },
    });
    if (ownsCallerRecords) await eraseCaller(tx, user.phone);
    await erasePerson(tx, userId);
    return user;
  });
  // A retry would have to store the address. The deletion stands either way, and a failure is logged.
  services.jobs.aside('say farewell', () =>
    mailNow(services, { to: email, ...farewell[language] }).catch(() => undefined),
  );
}
