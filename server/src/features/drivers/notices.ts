import type { DriverStatus } from '@island-ride/core/drivers';
import type { Notice, Wording } from '../notifications';

const VERDICTS: Record<Exclude<DriverStatus, 'pending'>, Wording> = {
  approved: {
    en: { title: 'You are approved to drive', body: 'Go online whenever you are ready for rides.' },
    es: { title: 'Ya puedes conducir', body: 'Conéctate cuando quieras recibir viajes.' },
  },
  rejected: {
    en: { title: 'Your application was not approved', body: 'Call the office to find out why.' },
    es: { title: 'Tu solicitud no fue aprobada', body: 'Llama a la oficina para saber por qué.' },
  },
  suspended: {
    en: { title: 'Your driving is suspended', body: 'You will get no offers. Call the office.' },
    es: {
      title: 'No puedes conducir por ahora',
      body: 'No recibirás ofertas. Llama a la oficina.',
    },
  },
};

/** These concern no one ride, and open the driver's home. */
function tell(userId: string, wording: Wording): Notice {
  return { userId, wording, targetType: 'ride', targetId: userId, prospective: true };
}

export const driverNotices = {
  judged: (userId: string, verdict: keyof typeof VERDICTS): Notice =>
    tell(userId, VERDICTS[verdict]),

  fellSilent: (userId: string): Notice =>
    tell(userId, {
      en: {
        title: 'You are now offline',
        body: 'Your location has not reached us for 10 minutes. Open the app to go online again.',
      },
      es: {
        title: 'Ya no estás en línea',
        body: 'No recibimos tu ubicación desde hace 10 minutos. Abre la app para conectarte.',
      },
    }),
};
