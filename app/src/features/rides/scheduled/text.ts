import { translated } from '@island-ride/core/language';

export const scheduledText = translated({
  en: {
    day: 'Day',
    time: 'Pickup time',
    islandTime: 'St Kitts and Nevis time',
    reserved: 'Your driver is reserved',
    notReservedHint: (time: string) =>
      `Drivers can see your ride. If none reserves it, we start looking at ${time}.`,
    asOf: (when: string) => `As of ${when}. It may have changed since.`,
    move: 'Change the time',
    confirmMove: 'Save the change',
    sameTime: 'Choose a new day or time.',
    moved: 'The ride was changed',
  },
  es: {
    day: 'Día',
    time: 'Hora de recogida',
    islandTime: 'Hora de St Kitts y Nevis',
    reserved: 'Tu conductor está reservado',
    notReservedHint: (time) =>
      `Los conductores ya ven tu viaje. Si ninguno lo reserva, empezamos a buscar a las ${time}.`,
    asOf: (when) => `Datos del ${when}. Pueden haber cambiado.`,
    move: 'Cambiar la hora',
    confirmMove: 'Guardar el cambio',
    sameTime: 'Elige otro día u otra hora.',
    moved: 'El viaje se cambió',
  },
});
