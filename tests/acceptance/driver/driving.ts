import { FIX_INTERVAL } from '@island-ride/core/drivers';
import { waitFor } from '@testing-library/react-native';
import { northOf, PORT_ZANTE } from '../../support/places';

/** Five minutes at 36 km/h. It bends, so the distance driven is not the one quoted. */
export const ROAD = Array.from({ length: 60 }, (_, index) => ({
  ...northOf(PORT_ZANTE, 50 * (index + 1)),
  lon: PORT_ZANTE.lon + 0.002 * Math.sin((Math.PI * (index + 1)) / 60),
}));
export const ROAD_END = { ...ROAD.at(-1), address: 'Monkey Hill' };

/** Moves the phone through these points, one fix apart. */
export async function drive(world, phone, points, interval = FIX_INTERVAL) {
  for (const point of points) {
    phone.ports.location.moveTo(point);
    await world.clock.advance(interval);
  }
}

/** Waits until the server's answer has these fields, and returns it. */
export function serverSays(read, fields) {
  return waitFor(async () => {
    const answer = await read();
    expect(answer).toMatchObject(fields);
    return answer;
  });
}
