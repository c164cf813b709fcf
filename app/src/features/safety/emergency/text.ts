import { translated } from '@island-ride/core/language';
import { EMERGENCY_NUMBER } from '@island-ride/core/safety';

export const emergencyText = translated({
  en: {
    sos: 'SOS',
    button: 'SOS, emergency',
    title: 'Emergency',
    call: `Call ${EMERGENCY_NUMBER}`,
    alertOnly: 'Only alert the office',
    both: 'Calling also alerts the Island Ride office. Nobody else in the taxi is told.',
    readOut: 'Read this out',
    source: {
      phone: 'Position of the phone',
      taxi: 'Last known position of the taxi',
      pickup: 'Pickup point of the ride',
      dropoff: 'Drop-off point of the ride',
    },
    alert: {
      sending: 'Alerting the office…',
      waiting: `The office has not been alerted yet\nThere is no connection. We keep trying while the app is open. A call to ${EMERGENCY_NUMBER} needs no data.`,
      received: 'The office has been alerted\nIt has your position and the plate.',
      refused: `The office could not be alerted\nCall ${EMERGENCY_NUMBER}.`,
    },
    banner: (count: number): string => (count === 1 ? 'Emergency' : `${count} emergencies`),
    needsHelp: (names: string) => `Help needed: ${names}`,
  },
  es: {
    sos: 'SOS',
    button: 'SOS, emergencia',
    title: 'Emergencia',
    call: `Llamar al ${EMERGENCY_NUMBER}`,
    alertOnly: 'Solo avisar a la oficina',
    both: 'Al llamar también avisamos a la oficina de Island Ride. Nadie más en el taxi lo sabrá.',
    readOut: 'Lee esto en voz alta',
    source: {
      phone: 'Posición del teléfono',
      taxi: 'Última posición conocida del taxi',
      pickup: 'Punto de recogida del viaje',
      dropoff: 'Destino del viaje',
    },
    alert: {
      sending: 'Avisando a la oficina…',
      waiting: `La oficina aún no recibió el aviso\nNo hay conexión. Seguiremos intentándolo con la app abierta. Llamar al ${EMERGENCY_NUMBER} no usa datos.`,
      received: 'La oficina recibió el aviso\nTiene tu posición y la placa.',
      refused: `No pudimos avisar a la oficina\nLlama al ${EMERGENCY_NUMBER}.`,
    },
    banner: (count) => (count === 1 ? 'Emergencia' : `${count} emergencias`),
    needsHelp: (names) => `Piden ayuda: ${names}`,
  },
});
