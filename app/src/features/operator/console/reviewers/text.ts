import { translated } from '@island-ride/core/language';

export const reviewersText = translated({
  en: {
    title: 'App store reviewers',
    about:
      'Reviewers at Apple and Google cannot get a code by e-mail. Give them a new rider account whose code works until a date that you choose.',
    none: 'No reviewer can sign in',
    noneHint: 'Make a sign-in when you submit the app.',
    add: 'Make a sign-in',
    length: 'Works for',
    days: (count: number) => `${count} days`,
    until: (when: string) => `Works until ${when}`,
    made: 'The sign-in is ready',
    shownOnce: 'The code is shown only this once.',
    email: 'E-mail address',
    code: 'Code',
    share: 'Share the instructions',
    end: {
      label: 'End now',
      title: 'End this sign-in?',
      message: 'The reviewer is signed out, and the code stops working.',
    },
  },
  es: {
    title: 'Revisores de las tiendas',
    about:
      'Los revisores de Apple y Google no pueden recibir un código por correo. Dales una cuenta nueva de pasajero cuyo código sirva hasta la fecha que elijas.',
    none: 'Ningún revisor puede entrar',
    noneHint: 'Crea un acceso cuando envíes la app.',
    add: 'Crear un acceso',
    length: 'Sirve durante',
    days: (count) => `${count} días`,
    until: (when) => `Sirve hasta el ${when}`,
    made: 'El acceso está listo',
    shownOnce: 'El código solo se muestra esta vez.',
    email: 'Correo electrónico',
    code: 'Código',
    share: 'Compartir las instrucciones',
    end: {
      label: 'Cerrar ahora',
      title: '¿Cerrar este acceso?',
      message: 'Se cierra la sesión del revisor y el código deja de servir.',
    },
  },
});

/** The stores take their review notes in English, whatever the operator speaks. */
export function reviewNotes({ email, code }: { email: string; code: string }): string {
  return `Sign in with ${email} and ask for a code. No e-mail is sent: enter ${code}.`;
}
