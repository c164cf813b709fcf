import { translated } from '@island-ride/core/language';
import { DELETION_DAYS } from '@island-ride/core/privacy';

/** A promise to the public: it must change whenever what is stored, or for how long, does. */
export const noticeText = translated({
  en: {
    introduction:
      'The Island Ride office answers for your personal data under the Data Protection Act 2018 of St Kitts and Nevis. We use it to run your rides, tours and orders and to keep them safe. We do not sell it, show adverts or track you in other apps.',
    sections: [
      {
        title: 'What we keep',
        points: [
          [
            'Your account',
            'Your e-mail address, name and phone number, without which you cannot book. Also your language, usual way to pay, saved places, notifications, and where to send pushes for each device.',
          ],
          [
            'Your rides',
            'Pickup and drop-off, times, fares, notes, flight numbers, boats, chat and ratings, and the name and number of anyone you book for. Also any report about a ride, and any emergency alert with its position.',
          ],
          [
            'Tours and orders',
            'What you booked or bought, any delivery address, and whether it is paid. You pay in person, so no card number reaches the app.',
          ],
          [
            'Your location',
            "A rider's phone uses it to centre the map and to suggest and price a pickup. We keep the places that you book or save, and do not follow you.",
          ],
          [
            'If you drive',
            'Your vehicle, plate, rating and earnings. While you are online your position is sent every 5 seconds, also with the screen locked. We keep the latest one, and the track of each trip.',
          ],
          [
            'If you book by phone',
            'The name and number that you give the office, with the booking.',
          ],
        ],
      },
      {
        title: 'Who sees it',
        points: [
          [
            'Your driver or rider',
            "A driver who is offered your ride sees where it goes, but not who you are. Once it is accepted you see each other's name and, only while it is live, each other's number.",
          ],
          [
            'The office',
            'Operators see accounts, bookings, chats, reports and where drivers are. What they change is logged.',
          ],
          [
            'Whoever you share a trip with',
            'The link shows who is riding and driving, the car and the trip until it ends, with no phone number or chat.',
          ],
          [
            'Services that carry it',
            'Our hosting and e-mail providers, and Expo, Apple and Google for pushes, some of them abroad. A map provider, if the office uses one, sees which part of the map you open. Data is encrypted on its way.',
          ],
        ],
      },
      {
        title: 'For how long',
        points: [
          [
            'One day',
            'Sign-in codes, and the internet address that asked for them, both scrambled.',
          ],
          [
            '90 days',
            'The GPS track of a trip. A device that goes unused for as long is signed out.',
          ],
          [
            'Until you ask',
            'Everything else. Signing out removes the copy on your device. Deleted data can stay in a backup until the office replaces that backup.',
          ],
        ],
      },
      {
        title: 'Your rights',
        points: [
          ['See it', '“Download my data” in Profile gives you a file of it.'],
          ['Correct it', 'Edit your profile, or ask the office.'],
          [
            'Delete it',
            `Ask with “Delete my data”, and it is done within ${DELETION_DAYS} days. Past rides keep their amount, distance, date and stars, without you.`,
          ],
          [
            'Object or complain',
            'Location and notifications can be turned off in your settings. For anything else, speak to the office. The Act also lets you complain to the Information Commissioner.',
          ],
        ],
      },
    ],
  },
  es: {
    introduction:
      'La oficina de Island Ride responde de tus datos personales según la Ley de Protección de Datos de 2018 (Data Protection Act 2018) de San Cristóbal y Nieves. Los usamos para atender tus viajes, tours y pedidos y para que sean seguros. No los vendemos, no mostramos anuncios ni te rastreamos en otras apps.',
    sections: [
      {
        title: 'Qué guardamos',
        points: [
          [
            'Tu cuenta',
            'Tu correo, nombre y teléfono, sin los cuales no puedes reservar. También tu idioma, forma de pago habitual, lugares guardados, notificaciones y adónde enviar los avisos de cada dispositivo.',
          ],
          [
            'Tus viajes',
            'Origen y destino, horas, tarifas, notas, números de vuelo, barcos, chat y valoraciones, y el nombre y teléfono de la persona para quien reserves. También los reportes sobre un viaje y las alertas de emergencia, con su posición.',
          ],
          [
            'Tours y pedidos',
            'Lo que reservaste o compraste, la dirección de entrega y si está pagado. Pagas en persona, así que ningún número de tarjeta llega a la app.',
          ],
          [
            'Tu ubicación',
            'El teléfono de un pasajero la usa para centrar el mapa y para sugerir y cotizar una recogida. Guardamos los lugares que reservas o guardas, y no te seguimos.',
          ],
          [
            'Si conduces',
            'Tu vehículo, placa, valoración e ingresos. Mientras estás en línea, tu posición se envía cada 5 segundos, también con la pantalla bloqueada. Guardamos la última y el recorrido de cada viaje.',
          ],
          [
            'Si reservas por teléfono',
            'El nombre y el número que das a la oficina, con la reserva.',
          ],
        ],
      },
      {
        title: 'Quién los ve',
        points: [
          [
            'Tu conductor o pasajero',
            'El conductor al que se ofrece tu viaje ve adónde va, pero no quién eres. Cuando lo acepta, cada uno ve el nombre del otro y, solo mientras dura el viaje, su teléfono.',
          ],
          [
            'La oficina',
            'Los operadores ven cuentas, reservas, chats, reportes y dónde están los conductores. Lo que cambian queda registrado.',
          ],
          [
            'Con quien compartas un viaje',
            'El enlace muestra quién viaja y quién conduce, el auto y el viaje hasta que termina, sin teléfonos ni chat.',
          ],
          [
            'Los servicios que los transportan',
            'Nuestros proveedores de alojamiento y correo, y Expo, Apple y Google para los avisos, algunos en el extranjero. Un proveedor de mapas, si la oficina usa uno, ve qué parte del mapa abres. Los datos viajan cifrados.',
          ],
        ],
      },
      {
        title: 'Por cuánto tiempo',
        points: [
          [
            'Un día',
            'Los códigos de acceso y la dirección de internet que los pidió, ambos de forma ilegible.',
          ],
          [
            '90 días',
            'El recorrido GPS de un viaje. En un dispositivo que no se usa durante ese tiempo se cierra la sesión.',
          ],
          [
            'Hasta que lo pidas',
            'Todo lo demás. Al cerrar sesión se borra la copia de tu dispositivo. Los datos eliminados pueden seguir en una copia de seguridad hasta que la oficina la reemplace.',
          ],
        ],
      },
      {
        title: 'Tus derechos',
        points: [
          ['Verlos', '«Descargar mis datos», en Perfil, te los da en un archivo.'],
          ['Corregirlos', 'Edita tu perfil o pídelo en la oficina.'],
          [
            'Eliminarlos',
            `Pídelo con «Eliminar mis datos» y se hará en un plazo de ${DELETION_DAYS} días. Los viajes pasados conservan su importe, distancia, fecha y estrellas, sin ti.`,
          ],
          [
            'Oponerte o reclamar',
            'Puedes desactivar la ubicación y las notificaciones en tus ajustes. Para lo demás, habla con la oficina. La ley también te permite reclamar ante el Comisionado de Información.',
          ],
        ],
      },
    ],
  },
});
