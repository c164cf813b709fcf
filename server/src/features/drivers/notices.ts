import type { Notice, Wording } from '../notifications';
import type { Verdict } from './applications';

const VERDICTS: Record<Verdict, Wording> = {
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
  retired: {
    en: { title: 'You are off the list of drivers', body: 'You can still book, and apply again.' },
    es: {
      title: 'Ya no estás en la lista de conductores',
      body: 'Puedes seguir reservando y volver a solicitarlo.',
    },
  },
};

/** These concern no one ride, and open the driver's home. */
function tell(userId: string, wording: Wording): Notice {
  return { userId, wording, targetType: 'ride', targetId: userId, prospective: true };
}

export const driverNotices = {
  judged: (userId: string, verdict: Verdict): Notice => ({
    ...tell(userId, VERDICTS[verdict]),
    important: true,
  }),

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
