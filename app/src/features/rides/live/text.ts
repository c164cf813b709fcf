import { translated } from '@island-ride/core/language';

export const liveText = translated({
  en: {
    minutes: (count: number) => `${count} min`,
    toPickup: 'to pickup',
    toDropoff: 'to drop-off',
    here: 'Here',
    checkPlate: 'check the plate',
    delayed: 'Location delayed\nThe driver’s signal is weak. The map shows the last position.',
  },
  es: {
    minutes: (count) => `${count} min`,
    toPickup: 'para la recogida',
    toDropoff: 'para llegar',
    here: 'Aquí',
    checkPlate: 'mira la placa',
    delayed:
      'Ubicación con retraso\nEl conductor tiene poca señal. El mapa muestra su última posición.',
  },
});
