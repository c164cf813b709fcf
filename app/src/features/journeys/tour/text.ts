import { translated } from '@island-ride/core/language';

export const tourRideText = translated({
  en: {
    gettingThere: 'Getting there',
    title: 'Ride to my tour',
    offer: 'A taxi that reaches the meeting point 15 minutes early',
    another: 'Book another taxi',
    withoutSeat: (people: number): string =>
      people === 1 ? '1 of your party has no seat yet' : `${people} of your party have no seat yet`,
    choosePickup: 'Choose the pickup',
    whereFrom: 'Where should the taxi pick you up?',
    pickup: (when: string) => `Pickup ${when}`,
    early: (arrival: string, start: string) => `You arrive at ${arrival} for the ${start} tour.`,
    forNow: 'This ride is for now',
    tooNear: (arrival: string, start: string) =>
      `The tour starts at ${start}. The earliest you can arrive is ${arrival}.`,
    walk: 'The meeting point is a short walk from here\nIf you will start somewhere else, change the pickup.',
    otherIsland: (island: string) =>
      `This tour is on ${island}\nChoose a pickup there, or plan the crossing.`,
    noBoat: 'No boat on our timetable gets you there in time.',
    lastBoat: (when: string) => `Leave by ${when} for the last boat that is in time.`,
    planCrossing: 'Plan the crossing',
    booked: 'Your ride is booked',
    moved: (tour: string, start: string, place: string) =>
      `Move your ride too?\n${tour} now starts ${start}, at ${place}.`,
    cancelled: (tour: string) => `Do you still want your ride?\n${tour} is cancelled.`,
    stillBooked: (when: string) => `Your taxi is still booked for ${when}.`,
    bothStillBooked: (when: string) =>
      `Your taxis to and from the boat are still booked, the first for ${when}.`,
    planAgain: 'Cancel and plan again',
    newTerms: (when: string, price: string) => `New pickup: ${when} · ${price}`,
    now: 'now',
    move: 'Move my ride',
    cancel: 'Cancel my ride',
    keep: 'Keep it as it is',
    rideMoved: 'Your ride is moved',
    rideCancelled: 'Your ride is cancelled',
  },
  es: {
    gettingThere: 'Cómo llegar',
    title: 'Taxi a mi tour',
    offer: 'Un taxi que llega al punto de encuentro 15 minutos antes',
    another: 'Reservar otro taxi',
    withoutSeat: (people) =>
      people === 1
        ? '1 persona de tu grupo aún no tiene plaza'
        : `${people} personas de tu grupo aún no tienen plaza`,
    choosePickup: 'Elegir la recogida',
    whereFrom: '¿Dónde te recoge el taxi?',
    pickup: (when) => `Recogida: ${when}`,
    early: (arrival, start) => `Llegas a las ${arrival} para el tour de las ${start}.`,
    forNow: 'Este viaje es para ahora',
    tooNear: (arrival, start) =>
      `El tour empieza a las ${start}. Como muy pronto llegarás a las ${arrival}.`,
    walk: 'El punto de encuentro está a pocos pasos\nSi saldrás de otro lugar, cambia la recogida.',
    otherIsland: (island) =>
      `Este tour es en ${island}\nElige una recogida allí o planifica la travesía.`,
    noBoat: 'Ningún barco de nuestro horario te lleva a tiempo.',
    lastBoat: (when) => `Para el último barco que llega a tiempo, sal a más tardar el ${when}.`,
    planCrossing: 'Planificar la travesía',
    booked: 'Tu viaje está reservado',
    moved: (tour, start, place) =>
      `¿Cambiamos también tu viaje?\n${tour} ahora sale el ${start}, desde ${place}.`,
    cancelled: (tour) => `¿Aún quieres tu viaje?\n${tour} se canceló.`,
    stillBooked: (when) => `Tu taxi sigue reservado para el ${when}.`,
    bothStillBooked: (when) =>
      `Tus taxis al barco y desde el barco siguen reservados, el primero para el ${when}.`,
    planAgain: 'Cancelar y volver a planificar',
    newTerms: (when, price) => `Nueva recogida: ${when} · ${price}`,
    now: 'ahora',
    move: 'Cambiar mi viaje',
    cancel: 'Cancelar mi viaje',
    keep: 'Dejarlo como está',
    rideMoved: 'Tu viaje se cambió',
    rideCancelled: 'Tu viaje se canceló',
  },
});
