import { translated } from '@island-ride/core/language';

export const importText = translated({
  en: {
    title: 'Import fares',
    about:
      'Save your table as CSV, with the zones named as you drew them. Its fares go into the draft for you to review, and the others stay as they are.',
    list: {
      title: 'As a list',
      rows: [
        ['From', 'To', 'Fare (US$)'],
        ['Airport', 'Basseterre', '15'],
        ['Airport', 'Frigate Bay', '25'],
      ],
    },
    grid: {
      title: 'Or as a grid',
      rows: [
        ['EC$', 'Basseterre', 'Frigate Bay'],
        ['Airport', '40.50', '67.50'],
        ['Basseterre', '27.00', '40.50'],
      ],
    },
    whichDollar: 'EC$ or US$?',
    whichDollarHint: 'The file does not say which dollar its amounts are in.',
    problems: {
      UNKNOWN_ZONE: 'No zone is called “{value}”. Correct the name, or draw that zone first.',
      UNKNOWN_CURRENCY: '“{value}” is neither EC$ nor US$.',
      FARE_OUT_OF_RANGE: 'A fare is above zero and at most {detail}. For no fare, write a dash.',
    },
  },
  es: {
    title: 'Importar tarifas',
    about:
      'Guarda tu tabla como CSV, con los nombres que diste a las zonas. Sus tarifas pasan al borrador para que las revises, y las demás quedan como están.',
    list: {
      title: 'Como lista',
      rows: [
        ['Desde', 'Hasta', 'Tarifa (US$)'],
        ['Aeropuerto', 'Basseterre', '15'],
        ['Aeropuerto', 'Frigate Bay', '25'],
      ],
    },
    grid: {
      title: 'O como cuadrícula',
      rows: [
        ['EC$', 'Basseterre', 'Frigate Bay'],
        ['Aeropuerto', '40.50', '67.50'],
        ['Basseterre', '27.00', '40.50'],
      ],
    },
    whichDollar: '¿EC$ o US$?',
    whichDollarHint: 'El archivo no dice en qué dólar están sus importes.',
    problems: {
      UNKNOWN_ZONE: 'Ninguna zona se llama «{value}». Corrige el nombre o dibuja antes esa zona.',
      UNKNOWN_CURRENCY: '«{value}» no es EC$ ni US$.',
      FARE_OUT_OF_RANGE:
        'Una tarifa es mayor que cero y de {detail} como máximo. Si no hay tarifa, pon un guion.',
    },
  },
});
