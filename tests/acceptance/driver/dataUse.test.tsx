import { FIX_INTERVAL } from '@island-ride/core/drivers';
import { HOUR } from '@island-ride/core/time';
import { cleanup, waitFor } from '@testing-library/react-native';
import { rideAt } from '../../support/rides';
import { fakeBackgroundLocation } from '../support/fakeDuty';
import { launch, newPhone, startWorld } from '../support/phone';
import { drive, ROAD } from './driving';

/** Loopback shows no TLS, TCP or IP. This allows for four packets and two TLS records. */
const WRAPPING_OF_A_FIX = 4 * 72 + 2 * 29;

test("a driver's hour costs under 1 MB, with the app in front and with no screen", async () => {
  const world = await startWorld();
  const { driver } = await rideAt(world, 'in_progress');
  // Only this phone talks to the second server, so all of its traffic is the driver's.
  const { http, url } = await world.addServer();
  const connections = [];
  http.server.on('connection', (connection) => connections.push(connection));
  const traffic = () =>
    connections.reduce((sum, each) => sum + each.bytesRead + each.bytesWritten, 0);

  const phone = newPhone(world, { person: driver, ports: { serverUrl: url } });
  phone.ports.dutyLocation = fakeBackgroundLocation(phone.ports);
  await launch(phone);
  await phone.sees(/min to go/);
  await phone.tap('Share my location');
  await phone.tap('Continue');

  async function bytesAnHourAlong(points) {
    const atStart = traffic();
    for (const point of points) {
      const before = traffic();
      await drive(world, phone, [point]);
      await waitFor(() => expect(traffic()).toBeGreaterThan(before));
    }
    return ((traffic() - atStart) / points.length + WRAPPING_OF_A_FIX) * (HOUR / FIX_INTERVAL);
  }

  const inFront = await bytesAnHourAlong(ROAD.slice(0, 24));
  await cleanup();
  const withNoScreen = await bytesAnHourAlong(ROAD.slice(24, 48));

  expect(Math.max(inFront, withNoScreen)).toBeLessThan(1_000_000);
});
