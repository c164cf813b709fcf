import { formatDayAndTime, type Language } from '@island-ride/core/language';
import type { PriceText } from '@island-ride/core/money';
import type { TourBooking } from '@island-ride/core/tours';
import type { Notice } from '../notifications';

function notice(booking: TourBooking, wording: Notice['wording'], important = true): Notice {
  return { userId: booking.userId, targetType: 'tour', targetId: booking.id, wording, important };
}

function outing({ tour, startsAt }: TourBooking, language: Language): string {
  return `${tour.title}, ${formatDayAndTime(startsAt, language)}`;
}

/** Enough to turn up by, since for a visitor with no app this e-mail is the ticket. */
function ticket(booking: TourBooking, title: Record<Language, string>): Notice {
  const { tour, reference, people } = booking;
  return notice(booking, {
    en: {
      title: title.en,
      body: `${outing(booking, 'en')}. Meet at: ${tour.meetAddress}. Booking ${reference}, for ${people}.`,
    },
    es: {
      title: title.es,
      body: `${outing(booking, 'es')}. Punto de encuentro: ${tour.meetAddress}. Reserva ${reference}, para ${people}.`,
    },
  });
}

function cancellation(booking: TourBooking, language: Language, price: PriceText): string {
  const amount = price(booking.total);
  const refund = { en: `We owe you ${amount}.`, es: `Te debemos ${amount}.` }[language];
  return [
    `${outing(booking, language)} (${booking.reference}).`,
    booking.paymentState === 'refund_due' && refund,
    booking.cancelReason,
  ]
    .filter(Boolean)
    .join(' ');
}

export const tourNotices = {
  confirmed: (booking: TourBooking): Notice =>
    ticket(booking, { en: 'Your tour is booked', es: 'Tu tour está reservado' }),

  moved: (booking: TourBooking): Notice =>
    ticket(booking, { en: 'Your tour has a new time', es: 'Tu tour cambió de horario' }),

  relocated: (booking: TourBooking): Notice =>
    ticket(booking, {
      en: 'Your tour has a new meeting point',
      es: 'Tu tour cambió de punto de encuentro',
    }),

  reminder: (booking: TourBooking): Notice =>
    ticket(booking, { en: 'Your tour is coming up', es: 'Tu tour se acerca' }),

  cancelled: (booking: TourBooking): Notice =>
    notice(booking, (price) => ({
      en: { title: 'Your tour is cancelled', body: cancellation(booking, 'en', price) },
      es: { title: 'Tu tour se canceló', body: cancellation(booking, 'es', price) },
    })),

  completed: (booking: TourBooking): Notice =>
    notice(
      booking,
      {
        en: {
          title: 'Your tour is complete',
          body: `${booking.tour.title}. Here is your receipt.`,
        },
        es: {
          title: 'Tu tour terminó',
          body: `${booking.tour.title}. Aquí tienes tu recibo.`,
        },
      },
      false,
    ),
};
