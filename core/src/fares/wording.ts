import { type Language, translated } from '../language';
import { formatXcd } from '../money';
import type { FareBasis, FareLine } from './schemas';

interface Figures {
  quantity: number;
  rate: string;
  zones: string;
}

const LINES = translated<Record<FareLine['kind'], (figures: Figures) => string>>({
  en: {
    base: () => 'Base fare',
    distance: ({ quantity, rate }) => `${quantity.toFixed(2)} km × ${rate}`,
    time: ({ quantity, rate }) => `${quantity} min × ${rate}`,
    minimum: ({ rate }) => `Up to the ${rate} minimum`,
    airport: () => 'Airport surcharge',
    cap: () => 'Taken off by the fare cap',
    zones: ({ zones }) => zones,
    passengers: ({ quantity, rate }) =>
      `${quantity} extra ${quantity === 1 ? 'passenger' : 'passengers'} × ${rate}`,
    night: ({ quantity }) => `Night surcharge, ${quantity}%`,
  },
  es: {
    base: () => 'Tarifa base',
    distance: ({ quantity, rate }) => `${quantity.toFixed(2)} km × ${rate}`,
    time: ({ quantity, rate }) => `${quantity} min × ${rate}`,
    minimum: ({ rate }) => `Hasta el mínimo de ${rate}`,
    airport: () => 'Recargo de aeropuerto',
    cap: () => 'Descuento por el tope',
    zones: ({ zones }) => zones,
    passengers: ({ quantity, rate }) =>
      `${quantity} ${quantity === 1 ? 'pasajero' : 'pasajeros'} extra × ${rate}`,
    night: ({ quantity }) => `Recargo nocturno, ${quantity} %`,
  },
});

const BASES = translated<Record<FareBasis, { label: string; explanation: string }>>({
  en: {
    tracked: { label: 'Tracked fare', explanation: 'Worked out from the distance driven.' },
    capped: {
      label: 'Capped fare',
      explanation: 'The trip ran long. A fare is never more than 25% above its estimate.',
    },
    estimated: {
      label: 'Estimated fare',
      explanation: 'The trip could not be tracked well enough, so the estimate stands.',
    },
    fixed: {
      label: 'Fixed fare',
      explanation: 'Set by the tariff between these zones, whatever the route or the traffic.',
    },
  },
  es: {
    tracked: { label: 'Tarifa medida', explanation: 'Calculada según la distancia recorrida.' },
    capped: {
      label: 'Tarifa con tope',
      explanation: 'El viaje se alargó. La tarifa nunca supera lo estimado en más de un 25 %.',
    },
    estimated: {
      label: 'Tarifa estimada',
      explanation: 'No se pudo medir bien el recorrido, así que se mantiene lo estimado.',
    },
    fixed: {
      label: 'Tarifa fija',
      explanation: 'Es el precio fijado entre estas zonas, sin importar la ruta ni el tráfico.',
    },
  },
});

/** What a line of a fare is for, without its amount. */
export function wordFareLine(
  { kind, quantity = 0, rate = '0.00', zones = [] }: FareLine,
  language: Language,
): string {
  return LINES[language][kind]({ quantity, rate: formatXcd(rate), zones: zones.join(' – ') });
}

/** How a fare was arrived at. */
export function wordFareBasis(
  basis: FareBasis,
  language: Language,
): { label: string; explanation: string } {
  return BASES[language][basis];
}
