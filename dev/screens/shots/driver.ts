import { at, type Shot, type Shots } from '../shot';
import { stageRide, type Step } from '../stagedRide';

function offerOn(path: string): Shot {
  return async (scene) => {
    await scene.go(path);
    await stageRide(scene, 'offer');
    await scene.page.getByRole('button', { name: 'Accept' }).waitFor();
  };
}

function tripAfter(step: Step, ...taps: string[]): Shot {
  return async (scene) => at(`drive/trips/${(await stageRide(scene, step)).id}`, ...taps)(scene);
}

export const driver: Shots = {
  Drive: at('drive'),
  Earnings: at('drive/earnings'),
  ComingRides: at('drive/coming'),
  'Drive.offer': offerOn('drive'),
  'Earnings.offer': offerOn('drive/earnings'),
  'DriverTrip.accepted': tripAfter('accept'),
  'DriverTrip.under-way': tripAfter('start'),
  'DriverTrip.cash': tripAfter('complete', 'US$20'),
};
