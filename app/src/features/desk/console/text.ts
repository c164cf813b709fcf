import { translated } from '@island-ride/core/language';

export const deskText = translated({
  en: {
    screens: {
      Desk: { title: 'Dispatch desk', detail: 'Drivers and rides on a live map' },
      DeskBooking: { title: 'Book for a caller', detail: 'They need no account' },
      ConsoleRides: { title: 'All rides', detail: 'Search and export' },
      ConsoleFigures: { title: 'Rides by day', detail: 'Counts and takings' },
      ConsoleClosures: { title: 'Storm switch', detail: 'Close an island for a while' },
    },
    concerns: {
      unmatched: 'No driver yet',
      missed: 'Caller has no taxi',
      silent: 'Driver has no signal',
      overdue: 'Running very late',
      unreserved: 'No driver reserved',
      disputed: 'Disputed',
      unpaid: 'Unpaid',
    },
    advice: {
      unmatched: 'Free drivers are being asked, nearest first.',
      missed: 'Ring them back: they have no app to tell them.',
      silent: 'Their phone has stopped sending its position. Ring them.',
      overdue: 'The next step is long overdue. Ring the driver.',
      unreserved: 'Unless a driver reserves it, matching starts 30 minutes before pickup.',
      disputed: 'Ring both sides, then charge the fare or let the cancellation stand.',
      unpaid: 'Ask the driver whether the fare was paid.',
    },
    unpaidRides: (count: number): string =>
      count === 1 ? '1 ride is unpaid' : `${count} rides are unpaid`,
    unpaidHint: 'No payment an hour after the trip.',
    callersToTell: (count: number): string =>
      count === 1 ? '1 caller to phone' : `${count} callers to phone`,
    callersHint: 'A closure cancelled their rides, and they have no app to tell them.',
  },
  es: {
    screens: {
      Desk: { title: 'Central de taxis', detail: 'Conductores y viajes en un mapa en vivo' },
      DeskBooking: { title: 'Reservar por teléfono', detail: 'Con nombre y número, sin cuenta' },
      ConsoleRides: { title: 'Todos los viajes', detail: 'Buscar y exportar' },
      ConsoleFigures: {
        title: 'Viajes por día',
        detail: 'Totales e ingresos',
      },
      ConsoleClosures: { title: 'Cierre por tormenta', detail: 'Suspende el servicio en una isla' },
    },
    concerns: {
      unmatched: 'Aún sin conductor',
      missed: 'Cliente sin taxi',
      silent: 'Conductor sin señal',
      overdue: 'Muy retrasado',
      unreserved: 'Sin reservar',
      disputed: 'En disputa',
      unpaid: 'Sin pagar',
    },
    advice: {
      unmatched: 'Se está ofreciendo a los conductores libres, del más cercano al más lejano.',
      missed: 'Devuélvele la llamada: no tiene una app que le avise.',
      silent: 'El teléfono del conductor dejó de enviar su posición. Llámalo.',
      overdue: 'El siguiente paso lleva mucho retraso. Llama al conductor.',
      unreserved: 'Si nadie lo reserva, la búsqueda empieza 30 minutos antes de la recogida.',
      disputed: 'Llama a ambas partes y luego cobra la tarifa o mantén la cancelación.',
      unpaid: 'Pregunta al conductor si le pagaron.',
    },
    unpaidRides: (count) => (count === 1 ? '1 viaje sin pagar' : `${count} viajes sin pagar`),
    unpaidHint: 'Sin pago una hora después del viaje.',
    callersToTell: (count) =>
      count === 1 ? '1 cliente por llamar' : `${count} clientes por llamar`,
    callersHint: 'Un cierre canceló sus viajes y no tienen una app que les avise.',
  },
});
