import { translated } from '@island-ride/core/language';

export const comingText = translated({
  en: {
    comingRides: 'Coming rides',
    yours: 'Reserved by you',
    open: 'Open on your island',
    none: 'No rides to reserve',
    noneHint: 'Rides that are booked ahead and fit your vehicle show here.',
    islandUnknown: 'Go online once, so that we know which island you drive on.',
    reserve: 'Reserve',
    reserved: 'The ride is yours',
    giveBack: 'Give back',
    askGiveBack: {
      title: 'Give this ride back?',
      message: 'The rider is told, and another driver can reserve it.',
      label: 'Yes, give it back',
    },
    onMyWay: 'On my way',
    setOffBetween: (from: string, until: string) =>
      `Tap “On my way” between ${from} and ${until}, or the ride is offered to other drivers.`,
  },
  es: {
    comingRides: 'Próximos viajes',
    yours: 'Reservados por ti',
    open: 'Disponibles en tu isla',
    none: 'No hay viajes para reservar',
    noneHint: 'Aquí verás los viajes programados que caben en tu vehículo.',
    islandUnknown: 'Conéctate una vez para que sepamos en qué isla conduces.',
    reserve: 'Reservar',
    reserved: 'El viaje es tuyo',
    giveBack: 'Liberar',
    askGiveBack: {
      title: '¿Liberar este viaje?',
      message: 'Se avisa al pasajero y otro conductor podrá reservarlo.',
      label: 'Sí, liberarlo',
    },
    onMyWay: 'Voy en camino',
    setOffBetween: (from, until) =>
      `Toca «Voy en camino» entre ${from} y ${until}, o el viaje se ofrecerá a otros conductores.`,
  },
});
