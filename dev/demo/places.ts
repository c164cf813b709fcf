import type { Place } from '@island-ride/core/places';

const at = (address: string, lat: number, lon: number): Place => ({ address, lat, lon });

export const ST_KITTS = {
  airport: at('Robert L. Bradshaw International Airport', 17.3113, -62.7131),
  portZante: at('Port Zante', 17.29389, -62.72283),
  frigateBay: at('Frigate Bay', 17.28497, -62.68607),
  marriott: at('St Kitts Marriott Resort', 17.29226, -62.68469),
  birdRock: at('Bird Rock', 17.2888, -62.70786),
  hospital: at('Joseph N. France General Hospital', 17.29682, -62.74522),
  university: at('Ross University', 17.29472, -62.75915),
  cockleshell: at('Cockleshell Beach', 17.22962, -62.63458),
  brimstoneHill: at('Brimstone Hill Fortress', 17.34671, -62.83673),
  romneyManor: at('Romney Manor', 17.32571, -62.80415),
  supermarket: at("Ram's Supermarket Bird Rock", 17.29636, -62.71295),
  cayon: at('Cayon', 17.35, -62.735),
};

export const NEVIS = {
  airport: at('Vance W. Amory International Airport', 17.20382, -62.59244),
  charlestown: at('Charlestown', 17.13861, -62.62898),
  oualie: at('Oualie Water Taxi', 17.20049, -62.61153),
  pinneys: at("Pinney's Beach", 17.14971, -62.62807),
  gingerland: at('Gingerland', 17.13218, -62.57267),
};
