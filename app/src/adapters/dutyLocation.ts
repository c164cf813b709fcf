import { FIX_INTERVAL } from '@island-ride/core/drivers';
import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import type { DutyLocation, LocationService, Permission, Reading } from '../ports';

const TASK = 'duty-location';
/** An iPhone ignores `timeInterval` and reports every second. Android's readings can come early. */
const LEAST_SPACING = FIX_INTERVAL * 0.9;

const listeners = new Set<(reading: Reading) => void>();
let takeUnwatched: ((readings: Reading[]) => Promise<void>) | undefined;
let lastTimestamp = 0;

function toReadings(locations: ExpoLocation.LocationObject[]): Reading[] {
  // A timestamp may be by the satellites' clock, so only the spacing within a batch is trusted.
  const toPhoneClock = Date.now() - Math.max(...locations.map(({ timestamp }) => timestamp));
  return locations.flatMap(({ coords, timestamp }) => {
    // An iPhone marks a position as invalid by giving it a negative accuracy.
    const isInvalid = (coords.accuracy ?? 0) < 0;
    if (isInvalid || Math.abs(timestamp - lastTimestamp) < LEAST_SPACING) return [];
    lastTimestamp = timestamp;
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracy: coords.accuracy ?? undefined,
      time: timestamp + toPhoneClock,
    };
  });
}

// At module level, because the system can start the app for this task alone, with no screen.
TaskManager.defineTask<{ locations: ExpoLocation.LocationObject[] }>(
  TASK,
  async ({ data, error }) => {
    const readings = error ? [] : toReadings(data.locations);
    if (listeners.size === 0 && readings.length > 0) await takeUnwatched?.(readings);
    else for (const listener of listeners) readings.forEach(listener);
  },
);

const service: LocationService = {
  start: ({ title, body }) =>
    ExpoLocation.startLocationUpdatesAsync(TASK, {
      accuracy: ExpoLocation.Accuracy.High,
      timeInterval: FIX_INTERVAL,
      // A taxi that is parked at the rank must still be heard from.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: ExpoLocation.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),
  async stop() {
    if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK))
      await ExpoLocation.stopLocationUpdatesAsync(TASK);
  },
  onUnwatched(handler) {
    takeUnwatched = handler;
  },
};

/**
 * "Always" lets the system revive the task after it has ended the app. "While using" still covers
 * a locked screen, since the service is started from the foreground, so either answer will do.
 */
async function permission(): Promise<Permission> {
  const { granted, canAskAgain, android, ios } = await ExpoLocation.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'denied';
  return 'granted';
}

export const dutyLocation: DutyLocation = {
  permission,
  async requestPermission() {
    if (!(await ExpoLocation.requestForegroundPermissionsAsync()).granted) return 'denied';
    await ExpoLocation.requestBackgroundPermissionsAsync();
    return permission();
  },
  openSettings: () => Linking.openSettings(),
  watch(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  service,
};
