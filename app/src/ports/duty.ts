import type { Point } from '@island-ride/core/places';
import type { Permitted, Stop } from './phone';

/** `time` is by the phone's own clock, and `accuracy` is in metres. */
export interface Reading extends Point {
  time: number;
  accuracy?: number;
}

/** The system's service behind a phone's readings. It outlives the app's screens. */
export interface LocationService {
  /** Only with the app in front. Android shows `notice` for as long as the service runs. */
  start: (notice: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
  /** Names who takes the readings that come while nothing watches. */
  onUnwatched: (handler: (readings: Reading[]) => Promise<void>) => void;
}

/** A driver's position every 5 s, which on a phone goes on with the screen locked. */
export interface DutyLocation extends Permitted {
  watch: (listener: (reading: Reading) => void) => Stop;
  /** Browsers have none. */
  service?: LocationService;
}

export interface Alarm {
  /** Sounds and vibrates until stopped. */
  ring: () => Stop;
  chime: () => void;
}
