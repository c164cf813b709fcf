import { translated } from '@island-ride/core/language';

export const reportingText = translated({
  en: {
    serviceNotice: {
      title: 'You are on duty',
      body: 'Island Ride shares your location until you go offline.',
    },
    disclosure: {
      title: 'Share your location on duty',
      onPhone:
        'Island Ride collects your location to offer you nearby rides, show riders your taxi and work out fares, even when the app is closed or not in use.',
      inBrowser:
        'Island Ride collects your location to offer you nearby rides, show riders your taxi and work out fares. Keep this page open and in front.',
      ends: 'The office can see it too. It stops when you sign out, or are offline with no trip under way.',
      agree: 'Continue',
    },
    share: 'Share my location',
    unasked: 'Your location is not being shared\nOffers and fares depend on it.',
    denied:
      'Location is turned off for Island Ride\nAllow precise location in your settings to get rides.',
    stopped:
      'Your location has stopped updating\nRiders cannot find you. Check that location is on and battery saver is off.',
    offIsland: 'Your phone places you off the islands\nOffers come only on St Kitts or Nevis.',
    waiting: 'Saved on this phone. It will be sent when there is signal.',
    step: {
      arrive: 'Your arrival',
      start: 'The start of the trip',
      complete: 'The end of the trip',
      payCash: 'The switch to cash',
      paid: 'The payment',
      failed: 'The failed card',
    },
    refused: (step: string, why: string) =>
      `${step} was not recorded\n${why} If you are owed a fare, tell the office.`,
    understood: 'Got it',
  },
  es: {
    serviceNotice: {
      title: 'Estás de servicio',
      body: 'Island Ride comparte tu ubicación hasta que te desconectes.',
    },
    disclosure: {
      title: 'Comparte tu ubicación de servicio',
      onPhone:
        'Island Ride recopila tu ubicación para ofrecerte viajes cercanos, mostrar tu taxi a los pasajeros y calcular tarifas, incluso cuando la app está cerrada o no está en uso.',
      inBrowser:
        'Island Ride recopila tu ubicación para ofrecerte viajes cercanos, mostrar tu taxi a los pasajeros y calcular tarifas. Mantén esta página abierta y a la vista.',
      ends: 'La oficina también puede verla. Se detiene al cerrar sesión, o al desconectarte sin un viaje en curso.',
      agree: 'Continuar',
    },
    share: 'Compartir mi ubicación',
    unasked: 'No estás compartiendo tu ubicación\nLas ofertas y las tarifas dependen de ella.',
    denied:
      'Island Ride no tiene acceso a tu ubicación\nPermite la ubicación precisa en tus ajustes para recibir viajes.',
    stopped:
      'Tu ubicación dejó de actualizarse\nLos pasajeros no pueden encontrarte. Activa la ubicación y desactiva el ahorro de batería.',
    offIsland: 'Tu teléfono te sitúa fuera de las islas\nSolo hay ofertas en St Kitts o Nevis.',
    waiting: 'Guardado en este teléfono. Se enviará cuando haya señal.',
    step: {
      arrive: 'tu llegada',
      start: 'el inicio del viaje',
      complete: 'el final del viaje',
      payCash: 'el cambio a efectivo',
      paid: 'el pago',
      failed: 'el fallo de la tarjeta',
    },
    refused: (step, why) =>
      `No se registró ${step}\n${why} Si te deben el viaje, avisa a la oficina.`,
    understood: 'Entendido',
  },
});
