import type { CallerRide } from '@island-ride/core/desk';
import { earlier, HOUR, iso, later, MINUTE } from '@island-ride/core/time';
import { NEVIS, ST_KITTS } from '../places';
import type { Stage, Story } from '../story';

type Call = Omit<CallerRide, 'fareEstimate' | 'paymentMethod' | 'passengers'>;

/** Typing 555-0142 at the desk brings her back. */
const TO_THE_CLINIC: Call = {
  passenger: { fullName: 'Ivy Pemberton', phone: '555-0142' },
  pickup: ST_KITTS.cayon,
  dropoff: ST_KITTS.hospital,
  note: 'Yellow house above the church',
};

const TO_THE_FERRY: Call = {
  passenger: { fullName: 'Cuthbert Mills', phone: '555-0177' },
  pickup: NEVIS.gingerland,
  dropoff: NEVIS.charlestown,
};

/** Far enough ahead that it puts no banner on the app. */
const CLOSED_DAY = 80;

async function takeCall({ operator: { api } }: Stage, call: Call): Promise<void> {
  const trip = { ...call, passengers: 1, paymentMethod: 'cash' as const };
  const { fareEstimate } = await api.fares.quote(trip);
  await api.desk.rides.book({ ...trip, fareEstimate });
}

export const desk: Story = (stage) => {
  const { at, day, present, operator } = stage;
  // Nobody drives this late, so these show on the chart as unmatched.
  for (const night of [-9, -4, -2]) {
    at(day(night, '21:40'), async () => {
      await takeCall(stage, night === -4 ? TO_THE_CLINIC : TO_THE_FERRY);
      await stage.pass(3 * MINUTE);
    });
  }
  at(earlier(present, 2 * HOUR), async () => {
    await takeCall(stage, {
      ...TO_THE_CLINIC,
      pickupAt: iso(later(present, 20 * HOUR).setUTCMinutes(0, 0, 0)),
    });
    await takeCall(stage, { ...TO_THE_FERRY, pickupAt: iso(day(CLOSED_DAY, '06:30')) });
    await operator.api.desk.storm.close({
      islands: ['Nevis'],
      startsAt: iso(day(CLOSED_DAY, '05:00')),
      endsAt: iso(day(CLOSED_DAY, '07:00')),
      message: 'The island road is closed for the yearly hurricane drill.',
    });
  });
};
