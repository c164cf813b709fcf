import { translated } from '@island-ride/core/language';
import { DELETION_DAYS } from '@island-ride/core/privacy';

export const deletionText = translated({
  en: {
    introduction: `Ask here, and the office deletes your Island Ride account and its data within ${DELETION_DAYS} days. We e-mail you when it is done.`,
    whatHappens: {
      title: 'What happens',
      points: [
        [
          'Deleted for good',
          'Your profile, saved places, chats, comments, notifications, tour bookings and orders. If you drive, your vehicle and tracks too.',
        ],
        [
          'Kept without you',
          'Past rides keep their amount, distance, date and stars, so that takings still add up. Riders you drove keep their receipts.',
        ],
        ['Cancelled', 'Rides booked ahead, coming tours, and orders that we have not started on.'],
        [
          'Finished first',
          'The deletion waits for a live ride, an order under way, a refund that we owe you, or a report or emergency on one of your rides.',
        ],
      ],
    },
    signIn: 'Sign in to ask',
    question: (email: string) => ({
      title: 'Delete your account and data?',
      message: `This is for ${email}. You can change your mind only until the office has done it.`,
      label: 'Yes, ask for deletion',
    }),
    noAccount: 'No account, or cannot sign in?',
    noAccountHint: 'Call or visit the office. It can also erase what you booked by phone.',
  },
  es: {
    introduction: `Pídelo aquí y la oficina eliminará tu cuenta de Island Ride y sus datos en un plazo de ${DELETION_DAYS} días. Te avisaremos por correo.`,
    whatHappens: {
      title: 'Qué pasa',
      points: [
        [
          'Se elimina para siempre',
          'Tu perfil, lugares guardados, chats, comentarios, notificaciones, reservas de tours y pedidos. Si conduces, también tu vehículo y tus recorridos.',
        ],
        [
          'Se conserva sin ti',
          'Los viajes pasados conservan su importe, distancia, fecha y estrellas, para que las cuentas cuadren. Tus pasajeros conservan sus recibos.',
        ],
        [
          'Se cancela',
          'Los viajes programados, los próximos tours y los pedidos que aún no preparamos.',
        ],
        [
          'Termina primero',
          'La eliminación espera a un viaje o un pedido en curso, a un reembolso que te debamos o a que se atienda un reporte o una emergencia de tus viajes.',
        ],
      ],
    },
    signIn: 'Entra para pedirlo',
    question: (email) => ({
      title: '¿Eliminar tu cuenta y tus datos?',
      message: `Es para ${email}. Solo puedes cambiar de idea hasta que la oficina lo haga.`,
      label: 'Sí, pedir la eliminación',
    }),
    noAccount: '¿No tienes cuenta o no puedes entrar?',
    noAccountHint: 'Llama o ven a la oficina. También puede borrar lo que reservaste por teléfono.',
  },
});
