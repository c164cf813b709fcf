import { ST_KITTS } from '../places';
import { pick, type Story } from '../story';

export const officeAndPlaces: Story = async ({ operator, rider, customers, at, day }) => {
  await operator.api.office.edit({
    phone: '555-0100',
    address: 'Bay Road, by the ferry terminal, Basseterre',
    hours: 'Every day, 06:00 to 22:00',
  });
  const { places } = rider.api.accounts;
  await places.save({ ...ST_KITTS.birdRock, label: 'Home', note: 'Yellow house above the church' });
  await places.save({ ...ST_KITTS.hospital, label: 'Work', note: 'Main entrance' });
  at(day(-1, '21:40'), () => pick(customers, 1).api.privacy.requestDeletion());
};
