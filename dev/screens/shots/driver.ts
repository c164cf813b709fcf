import { at, type Shot, type Shots } from '../shot';
import { stageRide, type Step } from '../stagedRide';
import { turning } from './states';

function offerOn(path: string): Shot {
  return async (scene) => {
    await scene.go(path);
    await stageRide(scene, 'offer');
    await scene.page.getByRole('button', { name: 'Accept' }).waitFor();
  };
}

function tripAfter(step: Step, ...taps: string[]): Shot {
  return async (scene) => {
    await at(`drive/trips/${(await stageRide(scene, step)).id}`, ...taps)(scene);
    if (scene.state) return;
    // The next step ignores taps at first, and the staging's jumps in time have aged the last fix.
    const name = /^(Arrived|Complete|Cash received)$/;
    await scene.page.getByRole('button', { name, disabled: false }).waitFor();
    await scene.page.getByRole('alert').waitFor({ state: 'hidden' });
  };
}

export const driver: Shots = {
  Drive: at('drive'),
  Earnings: at('drive/earnings'),
  ComingRides: at('drive/coming'),
  'Drive.offer': offerOn('drive'),
  'Earnings.offer': offerOn('drive/earnings'),
  'DriverTrip.accepted': tripAfter('accept'),
  'DriverTrip.under-way': tripAfter('start'),
  'DriverTrip.dead-spot': turning('offline', tripAfter('start'), 'Complete'),
  'DriverTrip.cash': tripAfter('complete', 'US$20'),
};
