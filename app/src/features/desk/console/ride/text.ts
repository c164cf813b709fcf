import { translated } from '@island-ride/core/language';

export const actionsText = translated({
  en: {
    chooseDriver: 'Choose a driver',
    asking: (driver: string) => `Waiting for an answer from ${driver}`,
    findDriver: 'Driver’s name or plate',
    nobodyFree: 'No free driver suits this ride at the moment.',
    driverFacts: (km: string, plate: string, seats: number) =>
      `${km} km away · ${plate} · ${seats} seats`,
    offer: (plate: string) => `Offer to ${plate}`,
    reserve: (plate: string) => `Reserve for ${plate}`,
    ring: (driver: string) => `Call ${driver}`,
    bookAgain: 'Book it again',
    reason: 'Reason',
    reasonHint: 'The rider and the driver can read it.',
    cancel: 'Cancel the ride',
    cancelHint: 'Nothing is charged.',
    settle: 'Complete at the estimate',
    settleHint: (fare: string) => `The fare will be ${fare}.`,
    dismiss: {
      title: 'Dismiss the dispute?',
      message: 'The ride stays cancelled, and the driver earns nothing for it.',
      label: 'Let the cancellation stand',
    },
    paid: (fare: string) => ({
      title: `Was ${fare} paid?`,
      message: 'This cannot be undone.',
      label: 'Record the payment',
    }),
  },
  es: {
    chooseDriver: 'Elegir conductor',
    asking: (driver) => `Esperando la respuesta de ${driver}`,
    findDriver: 'Nombre o placa',
    nobodyFree: 'Ahora no hay ningún conductor libre para este viaje.',
    driverFacts: (km, plate, seats) => `A ${km} km · ${plate} · ${seats} asientos`,
    offer: (plate) => `Ofrecer a ${plate}`,
    reserve: (plate) => `Reservar para ${plate}`,
    ring: (driver) => `Llamar a ${driver}`,
    bookAgain: 'Reservarlo de nuevo',
    reason: 'Motivo',
    reasonHint: 'El pasajero y el conductor podrán leerlo.',
    cancel: 'Cancelar el viaje',
    cancelHint: 'No se cobra nada.',
    settle: 'Completar con la estimación',
    settleHint: (fare) => `La tarifa será de ${fare}.`,
    dismiss: {
      title: '¿Descartar la disputa?',
      message: 'El viaje sigue cancelado y el conductor no cobra nada.',
      label: 'Mantener la cancelación',
    },
    paid: (fare) => ({
      title: `¿Se pagaron ${fare}?`,
      message: 'No se puede deshacer.',
      label: 'Registrar el pago',
    }),
  },
});
