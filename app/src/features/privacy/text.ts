import { translated } from '@island-ride/core/language';

export const privacyText = translated({
  en: {
    yourData: 'Your data',
    privacy: 'Privacy',
    privacyHint: 'What we keep, and for how long',
    download: 'Download my data',
    delete: 'Delete my data',
    requested: (deadline: string) =>
      `Your data will be deleted by ${deadline}\nUntil the office has done it, you can change your mind.`,
    withdraw: 'Keep my account',
    withdrawn: 'Your request is withdrawn',
  },
  es: {
    yourData: 'Tus datos',
    privacy: 'Privacidad',
    privacyHint: 'Qué guardamos y por cuánto tiempo',
    download: 'Descargar mis datos',
    delete: 'Eliminar mis datos',
    requested: (deadline) =>
      `Tus datos se eliminarán a más tardar el ${deadline}\nHasta que la oficina lo haga, puedes cambiar de idea.`,
    withdraw: 'Conservar mi cuenta',
    withdrawn: 'Retiraste tu solicitud',
  },
});
