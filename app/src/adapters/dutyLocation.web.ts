import { FIX_INTERVAL } from '@island-ride/core/drivers';
import type { DutyLocation } from '../ports';
import { location } from './location';

export const dutyLocation: DutyLocation = {
  permission: location.permission,
  requestPermission: location.requestPermission,
  // A browser reports only changes, so the latest position is repeated for a car that is parked.
  watch(listener) {
    let latest: GeolocationCoordinates | undefined;
    function report(): void {
      if (!latest) return;
      const { latitude: lat, longitude: lon, accuracy } = latest;
      listener({ lat, lon, accuracy, time: Date.now() });
      // A hidden page is told of no moves, so its position cannot be vouched for twice.
      if (document.hidden) latest = undefined;
    }
    const watcher = navigator.geolocation.watchPosition(
      ({ coords }) => {
        const isFirst = !latest && !document.hidden;
        latest = coords;
        if (isFirst) report();
      },
      () => (latest = undefined),
      { enableHighAccuracy: true },
    );
    const timer = setInterval(report, FIX_INTERVAL);
    return () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watcher);
    };
  },
};
