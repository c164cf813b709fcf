import { translated } from '@island-ride/core/language';

export const ratingText = translated({
  en: {
    title: 'Rate & pay',
    yourRating: 'Your rating',
    howWasIt: 'How was your ride?',
    verdicts: ['Tap a star', 'Very bad', 'Poor', 'All right', 'Good', 'Excellent'],
    comment: 'Comment (optional)',
    needsStars: 'Choose 1 to 5 stars first.',
    submit: 'Submit',
    skip: 'Skip',
  },
  es: {
    title: 'Calificar y pagar',
    yourRating: 'Tus estrellas',
    howWasIt: '¿Qué tal tu viaje?',
    verdicts: ['Toca una estrella', 'Muy mal', 'Mal', 'Regular', 'Bien', 'Excelente'],
    comment: 'Comentario (opcional)',
    needsStars: 'Elige primero de 1 a 5 estrellas.',
    submit: 'Enviar',
    skip: 'Omitir',
  },
});
