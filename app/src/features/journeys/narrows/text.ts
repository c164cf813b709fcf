import { translated } from '@island-ride/core/language';
import { inSentence } from '@island-ride/core/places';

export const narrowsText = translated({
  en: {
    title: 'To the other island',
    totalWithBoat: 'Total with the boat',
    arrive: (time: string) => `Arrive ${time}`,
    boat: 'Boat',
    otherBoats: 'Other boats',
    leaving: (when: string) => `Leaves ${when}`,
    taxiTo: (place: string) => `Taxi to ${inSentence(place)}`,
    walkTo: (place: string) => `Walk to ${inSentence(place)}`,
    boatTo: (name: string, pier: string) => `${name} to ${pier}`,
    minutes: (count: number) => `${count} min`,
    paidAtPier: (price: string) => `${price}, paid at the pier`,
    payment:
      'The boat is paid at the pier, and no seat on it is reserved. Each taxi is paid to its driver.',
    noneToday: 'No more boats that you can catch today',
    noneThatDay: 'No later boat on that day',
    firstTomorrow: (time: string) => `This is tomorrow’s first, at ${time}.`,
    nextOne: (when: string) => `The next one leaves ${when}.`,
    noTaxi: 'Both ends are a short walk from the piers, so there is no taxi to book.',
    bothBooked: 'Both taxis are booked',
    sails: (when: string, pier: string, landing: string) =>
      `${when} from ${pier}, landing at ${landing}. Pay at the pier.`,
    taxiToBoat: (time: string) => `Taxi to the boat, ${time}`,
    taxiFromBoat: (time: string) => `Taxi from the boat, ${time}`,
    laterBoat: "I'm on a later boat",
    whichBoat: 'Which boat are you taking?',
    onlySecond: 'The taxi that meets the boat moves with it.',
    letsDriverGo:
      'Your driver is already on the way. We will let them know, and find one for the new time.',
    meets: (time: string, price: string) => `Your taxi meets it at ${time}, for ${price}.`,
    moveTaxi: 'Move my taxi',
    moved: (time: string) => `Your taxi now comes at ${time}`,
    noLaterBoat:
      'No later boat is on the timetable. You can still change or cancel the taxi on its own screen.',
  },
  es: {
    title: 'A la otra isla',
    totalWithBoat: 'Total con el barco',
    arrive: (time) => `Llegada ${time}`,
    boat: 'Barco',
    otherBoats: 'Otros barcos',
    leaving: (when) => `Sale el ${when}`,
    taxiTo: (place) => `Taxi a ${inSentence(place)}`,
    walkTo: (place) => `A pie hasta ${inSentence(place)}`,
    boatTo: (name, pier) => `${name} a ${pier}`,
    minutes: (count) => `${count} min`,
    paidAtPier: (price) => `${price}, se paga en el muelle`,
    payment:
      'El barco se paga en el muelle y no se reserva plaza en él. Cada taxi se paga a su conductor.',
    noneToday: 'Hoy ya no llegas a ningún barco',
    noneThatDay: 'Ese día no hay un barco más tarde',
    firstTomorrow: (time) => `Este es el primero de mañana, a las ${time}.`,
    nextOne: (when) => `El siguiente sale el ${when}.`,
    noTaxi: 'El origen y el destino están a pocos pasos de los muelles: no hay taxi que reservar.',
    bothBooked: 'Los dos taxis están reservados',
    sails: (when, pier, landing) =>
      `${when} desde ${pier}, con llegada a las ${landing}. Se paga en el muelle.`,
    taxiToBoat: (time) => `Taxi al barco, ${time}`,
    taxiFromBoat: (time) => `Taxi desde el barco, ${time}`,
    laterBoat: 'Voy en un barco posterior',
    whichBoat: '¿Qué barco tomas?',
    onlySecond: 'El taxi que espera al barco cambia con él.',
    letsDriverGo:
      'Tu conductor ya va en camino. Le avisaremos y buscaremos uno para la nueva hora.',
    meets: (time, price) => `Tu taxi te espera a las ${time}, por ${price}.`,
    moveTaxi: 'Cambiar mi taxi',
    moved: (time) => `Tu taxi llegará a las ${time}`,
    noLaterBoat:
      'No hay un barco posterior en el horario. Aún puedes cambiar o cancelar el taxi en su pantalla.',
  },
});
