import type { NewTour, Series } from '@island-ride/core/tours';
import { catamaran, sunsetKayak, turtle } from './tourPictures/afloat';
import { craterHike, railway, sugarMill, zipLine } from './tourPictures/inland';
import { circus, fortress } from './tourPictures/landmarks';

interface DemoTour extends NewTour {
  draw: () => string;
  runs: Pick<Series, 'weekdays' | 'time' | 'capacity'>[];
}

const DAILY = [1, 2, 3, 4, 5, 6, 7];

const AT_PORT_ZANTE = { island: 'St Kitts', meetLat: 17.29389, meetLon: -62.72283 } as const;

/** In the order that the Tours tab shows them. None is a real operator's offer. */
export const DEMO_TOURS: DemoTour[] = [
  {
    title: 'Catamaran sail to the Narrows',
    description:
      'Sail down the south-east peninsula with Nevis Peak ahead, and anchor in a quiet bay to snorkel. Masks, lunch and rum punch are on board. Bring a towel and a hat.',
    ...AT_PORT_ZANTE,
    meetAddress: 'Port Zante marina, by the gate',
    durationMin: 240,
    pricePerPerson: '256.50',
    draw: catamaran,
    runs: [{ weekdays: DAILY, time: '09:30', capacity: 30 }],
  },
  {
    title: 'Sugar train along the coast',
    description:
      'Ride the narrow-gauge line that once carried cane to the factory, over steel bridges and past old estates. The upper deck is open to the breeze; the lower one is air-conditioned.',
    island: 'St Kitts',
    meetLat: 17.3128,
    meetLon: -62.7092,
    meetAddress: 'Needsmust station, beside the airport',
    durationMin: 180,
    pricePerPerson: '324.00',
    draw: railway,
    runs: [
      { weekdays: DAILY, time: '08:30', capacity: 40 },
      { weekdays: [2, 4, 6], time: '13:00', capacity: 40 },
    ],
  },
  {
    title: 'Snorkel with turtles at Oualie',
    description:
      'A short boat ride takes you to shallow reef and seagrass, where green and hawksbill turtles feed. A guide stays in the water with you. Gear and vests are provided; from age 8.',
    island: 'Nevis',
    meetLat: 17.20049,
    meetLon: -62.61153,
    meetAddress: 'Oualie Beach, at the jetty',
    durationMin: 150,
    pricePerPerson: '175.50',
    draw: turtle,
    runs: [{ weekdays: DAILY, time: '10:00', capacity: 10 }],
  },
  {
    title: 'Brimstone Hill and the old coast road',
    description:
      'Half a day by taxi through Old Road, with a stop to watch batik being made at Romney Manor, then up to the fortress for its view of the neighbouring islands. Entry fees are included.',
    ...AT_PORT_ZANTE,
    meetAddress: 'Port Zante, at the taxi stand',
    durationMin: 240,
    pricePerPerson: '216.00',
    draw: fortress,
    runs: [
      { weekdays: DAILY, time: '09:00', capacity: 12 },
      { weekdays: [1, 3, 5], time: '13:30', capacity: 12 },
    ],
  },
  {
    title: "Sunset kayak off Pinney's Beach",
    description:
      'Paddle the calm side of Nevis as the sun goes down, and come ashore for a cold drink. The kayaks are steady enough for a first try.',
    island: 'Nevis',
    meetLat: 17.152,
    meetLon: -62.627,
    meetAddress: "Pinney's Beach, by the beach bars",
    durationMin: 90,
    pricePerPerson: '135.00',
    draw: sunsetKayak,
    runs: [{ weekdays: [3, 4, 5, 6, 7], time: '17:00', capacity: 4 }],
  },
  {
    title: 'Rainforest zip line',
    description:
      'Fly across the Wingfield valley on five lines, with the river below and green monkeys in the treetops. Harness, helmet and a practice run are included. Wear closed shoes.',
    island: 'St Kitts',
    meetLat: 17.3268,
    meetLon: -62.8005,
    meetAddress: 'Wingfield Estate, by the chimney',
    durationMin: 150,
    pricePerPerson: '213.30',
    draw: zipLine,
    runs: [{ weekdays: [1, 2, 3, 4, 5, 6], time: '11:00', capacity: 8 }],
  },
  {
    title: 'Basseterre food walk',
    description:
      'Stroll from the Circus to Independence Square and the market, tasting saltfish and johnny cakes, goat water and sugar cake on the way. An easy walk on level streets.',
    island: 'St Kitts',
    meetLat: 17.2955,
    meetLon: -62.7235,
    meetAddress: 'The Circus, under the green clock',
    durationMin: 120,
    pricePerPerson: '121.50',
    draw: circus,
    runs: [{ weekdays: [1, 2, 3, 4, 5, 6], time: '10:30', capacity: 12 }],
  },
  {
    title: 'Mount Liamuiga crater hike',
    description:
      "Climb through rainforest and cloud forest to the rim of the island's volcano. It is steep and often muddy, so you need good shoes and good legs. Water and a packed lunch are included.",
    island: 'St Kitts',
    meetLat: 17.3945,
    meetLon: -62.8385,
    meetAddress: 'Newton Ground, on the road to the trail',
    durationMin: 360,
    pricePerPerson: '270.00',
    draw: craterHike,
    runs: [{ weekdays: [2, 4, 6], time: '07:00', capacity: 10 }],
  },
  {
    title: 'Nevis sugar mills and gardens',
    description:
      'Drive round Nevis Peak to the stone mills of Gingerland, hear the story of the people who were made to work them, and end among the orchids of the botanical gardens.',
    island: 'Nevis',
    meetLat: 17.13861,
    meetLon: -62.62898,
    meetAddress: 'Charlestown, at the ferry pier',
    durationMin: 210,
    pricePerPerson: '189.00',
    draw: sugarMill,
    runs: [{ weekdays: [1, 3, 5, 7], time: '10:00', capacity: 14 }],
  },
];
