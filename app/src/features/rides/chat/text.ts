import { translated } from '@island-ride/core/language';

export const chatText = translated({
  en: {
    chat: 'Chat',
    unread: (count: number) => `Chat (${count})`,
    message: 'Message',
    send: 'Send',
    you: 'You',
    side: { rider: 'Rider', driver: 'Driver' },
    none: 'No messages yet',
    noneHint: 'Say where to meet, or how to spot you.',
    noneSent: 'No messages were sent',
    closed: 'The ride has ended, so this chat is read-only.',
    notOpenYet: 'Chat opens when a driver is on the way.',
    charactersLeft: (count: number) => `Characters left: ${count}`,
    suggestions: {
      rider: ['I’m here', 'Coming now', 'Where are you?'],
      driver: ['On my way', 'I’m here', 'Where are you?'],
    },
  },
  es: {
    chat: 'Chat',
    unread: (count) => `Chat (${count})`,
    message: 'Mensaje',
    send: 'Enviar',
    you: 'Tú',
    side: { rider: 'Pasajero', driver: 'Conductor' },
    none: 'Aún no hay mensajes',
    noneHint: 'Di dónde encontrarse o cómo reconocerte.',
    noneSent: 'No se envió ningún mensaje',
    closed: 'El viaje terminó, así que este chat es de solo lectura.',
    notOpenYet: 'El chat se abre cuando un conductor va en camino.',
    charactersLeft: (count) => `Caracteres restantes: ${count}`,
    suggestions: {
      rider: ['Ya estoy aquí', 'Ya salgo', '¿Dónde estás?'],
      driver: ['Voy en camino', 'Ya llegué', '¿Dónde estás?'],
    },
  },
});
