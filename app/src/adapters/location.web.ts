import type { Point } from '@island-ride/core/places';
import { SECOND } from '@island-ride/core/time';
import type { Location } from '../ports';

function current(): Promise<Point> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      { enableHighAccuracy: true, maximumAge: 3 * SECOND, timeout: 15 * SECOND },
    );
  });
}

function isDenial(error: unknown): boolean {
  return error instanceof GeolocationPositionError && error.code === error.PERMISSION_DENIED;
}

export const location: Location = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  // A browser asks when it is first asked for a position.
  requestPermission: () =>
    current().then(
      () => 'granted',
      (error: unknown) => (isDenial(error) ? 'denied' : 'granted'),
    ),
  current,
};
