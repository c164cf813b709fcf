import type { Point } from '@island-ride/core/places';
import type { Permitted, Stop } from './phone';

/** `time` is by the phone's own clock, and `accuracy` is in metres. */
export interface Reading extends Point {
  time: number;
  accuracy?: number;
}

/** A driver's position every 5 s, which on a phone goes on with the screen locked. */
export interface DutyLocation extends Permitted {
  watch: (listener: (reading: Reading) => void) => Stop;
}

export interface Alarm {
  /** Sounds and vibrates until stopped. */
  ring: () => Stop;
  chime: () => void;
}
