import { translated } from '@island-ride/core/language';

export const shipText = translated({
  en: {
    invitation: 'Here on a cruise?',
    title: 'Back to the ship',
    intro: 'See when to leave, with 60 minutes to spare.',
    port: 'Your port',
    allAboard: 'All aboard today',
    shipTime: (now: string) =>
      `In island time, where it is now ${now}. Your ship’s clock may differ.`,
    timePassed: 'That time has already passed today.',
    forget: 'Forget my ship',
    change: 'Change ship details',
    summary: (time: string, port: string) => `All aboard ${time} · ${port}`,
    whereAreYou: 'Tell us where you are to see when to leave.',
    choosePlace: 'Choose where you are',
    atPort: 'You are at the port. When you are further away, this shows when to leave.',
    planFromElsewhere: 'Plan the ride back',
    leaveBy: (time: string) => `Leave by ${time}`,
    leaveNow: 'Leave now',
    backAt: {
      inTime: (time: string) => `Back by ${time}, with an hour to spare.`,
      tight: (time: string) =>
        `Back at the port at about ${time}, with less than an hour to spare.`,
      late: (time: string) =>
        `You would reach the port at about ${time}, too late for all aboard. Call your ship or its port agent.`,
    },
    bookFor: (time: string, price: string) => `Book for ${time} · ${price}`,
    bookNow: (price: string) => `Book now · ${price}`,
    signInToBook: (price: string) => `Sign in to book a taxi · ${price}`,
    booked: 'Your ride back is booked',
    byBoat: (name: string, time: string, fare: string) =>
      `${name} at ${time}. The price includes ${fare} for the boat, paid at the pier.`,
    noBoat:
      'Your ship is at the other island\nNo boat on our timetable gets you back with an hour to spare. Ask at the pier now.',
    soonestWay: 'See the soonest way back',
    slot: {
      inTime: (time: string) => `In time for your ship: back by about ${time}`,
      tight: (time: string) => `Too tight for your ship: back at about ${time}`,
      late: (): string => 'Too late for your ship',
      rough: (verdict: string) => `${verdict}. A rough guess: the roads may take longer.`,
      anotherDay: 'Not on your ship’s day',
      noBoat: 'On the other island: we know of no boat back to your ship',
    },
  },
  es: {
    invitation: '¿Vienes en crucero?',
    title: 'De vuelta al barco',
    intro: 'Mira cuándo salir, con 60 minutos de margen.',
    port: 'Tu puerto',
    allAboard: 'Todos a bordo hoy',
    shipTime: (now) => `En hora de las islas, donde son las ${now}. La de tu barco puede ser otra.`,
    timePassed: 'Esa hora ya pasó hoy.',
    forget: 'Olvidar mi barco',
    change: 'Cambiar los datos del barco',
    summary: (time, port) => `A bordo a las ${time} · ${port}`,
    whereAreYou: 'Dinos dónde estás para saber cuándo salir.',
    choosePlace: 'Elegir dónde estás',
    atPort: 'Estás en el puerto. Cuando te alejes, aquí verás cuándo salir.',
    planFromElsewhere: 'Planificar la vuelta',
    leaveBy: (time) => `Sal a las ${time}`,
    leaveNow: 'Sal ya',
    backAt: {
      inTime: (time) => `Llegas a las ${time}, con una hora de margen.`,
      tight: (time) => `Llegas al puerto hacia las ${time}, con menos de una hora de margen.`,
      late: (time) =>
        `Llegarías al puerto hacia las ${time}, tarde para embarcar. Llama a tu barco o a su agente portuario.`,
    },
    bookFor: (time, price) => `Reservar a las ${time} · ${price}`,
    bookNow: (price) => `Pedir ahora · ${price}`,
    signInToBook: (price) => `Inicia sesión y pide un taxi · ${price}`,
    booked: 'Tu vuelta está reservada',
    byBoat: (name, time, fare) =>
      `${name} a las ${time}. El precio incluye ${fare} de la travesía, que se paga en el muelle.`,
    noBoat:
      'Tu barco está en la otra isla\nNinguna travesía de nuestro horario te deja una hora de margen. Pregunta ya en el muelle.',
    soonestWay: 'Ver la vuelta más rápida',
    slot: {
      inTime: (time) => `A tiempo para tu barco: vuelves hacia las ${time}`,
      tight: (time) => `Muy justo para tu barco: vuelves hacia las ${time}`,
      late: () => 'Demasiado tarde para tu barco',
      rough: (verdict) => `${verdict}. Es un cálculo aproximado: por carretera puedes tardar más.`,
      anotherDay: 'No es el día de tu escala',
      noBoat: 'En la otra isla: no conocemos ninguna travesía de vuelta a tu barco',
    },
  },
});
