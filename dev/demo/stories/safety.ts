import { earlier, MINUTE } from '@island-ride/core/time';
import { ST_KITTS } from '../places';
import { pick, type Stage, type Story } from '../story';
import { book, driveRide, takeRide } from './rides';

async function emergencyDealtWith(stage: Stage): Promise<void> {
  const { driver, operator, customers } = stage;
  const ride = await book(pick(customers, 3), [ST_KITTS.cayon, ST_KITTS.hospital]);
  await takeRide(stage, driver, ride, ST_KITTS.cayon);
  await driver.api.safety.emergencies.raise({ id: ride.id, position: ST_KITTS.cayon });
  await stage.pass(3 * MINUTE);

  const { emergencies } = operator.api.safety;
  const outcome = 'Phoned the driver. The rider had fainted, and came round. The hospital knows.';
  for (const { id } of (await emergencies.list({ open: true })).items) {
    await emergencies.resolve({ id, outcome });
  }
  await driveRide(stage, driver, ride);
}

/** The last scene of all, since these two can share no ride after it. */
async function reportToRead({ customers, driver }: Stage): Promise<void> {
  const { api } = pick(customers, 2);
  const { items } = await api.rides.list({ limit: 100 });
  const ride = items.find(
    ({ fareFinal, driverId }) => fareFinal !== null && driverId !== driver.id,
  );
  if (!ride) throw new Error('The demo history has no ride to report');
  await api.safety.reports.file({
    id: ride.id,
    subject: 'ride',
    category: 'danger',
    details: 'The driver overtook a bus on a bend, and did not slow down when I asked.',
  });
}

export const safety: Story = (stage) => {
  stage.at(stage.day(-6, '21:10'), () => emergencyDealtWith(stage));
  stage.at(earlier(stage.present, MINUTE), () => reportToRead(stage));
};
