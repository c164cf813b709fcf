import type { NewCrossing } from '@island-ride/core/journeys';
import { bundledPlace, FERRY_TERMINALS } from '@island-ride/core/places';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const SUNDAY = [7];

const daily = (times: string[]): NewCrossing['nevis']['departures'] => [
  { weekdays: [...MONDAY_TO_SATURDAY, ...SUNDAY], times },
];

/** The piers are real. The times and prices are made up, and each name says so. */
export const SAMPLE_CROSSINGS: NewCrossing[] = [
  {
    name: 'Ferry (sample timetable)',
    minutes: 45,
    price: '30.00',
    stKitts: {
      pier: FERRY_TERMINALS['St Kitts'],
      departures: [
        {
          weekdays: MONDAY_TO_SATURDAY,
          times: ['07:00', '08:30', '10:00', '11:30', '13:00', '14:30', '16:00', '18:00'],
        },
        { weekdays: SUNDAY, times: ['09:00', '13:00', '17:00'] },
      ],
    },
    nevis: {
      pier: FERRY_TERMINALS.Nevis,
      departures: [
        {
          weekdays: MONDAY_TO_SATURDAY,
          times: ['06:30', '08:00', '09:30', '11:00', '12:30', '14:00', '15:30', '18:00'],
        },
        { weekdays: SUNDAY, times: ['08:00', '12:00', '16:00'] },
      ],
    },
  },
  {
    name: 'Water taxi (sample timetable)',
    minutes: 10,
    price: '55.00',
    stKitts: {
      pier: bundledPlace('Reggae Beach Water Taxi'),
      departures: daily(['09:30', '12:30', '15:30', '17:30']),
    },
    nevis: {
      pier: bundledPlace('Oualie Water Taxi'),
      departures: daily(['09:00', '12:00', '15:00', '17:00']),
    },
  },
];
