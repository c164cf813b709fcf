import { Driver } from '../drivers';
import { ByUserId, route } from '../protocol';

export const operatorContract = {
  drivers: {
    approve: route('operator', 'POST /operator/drivers/{userId}/approve', {
      summary: 'Let a driver take rides',
      input: ByUserId,
      output: Driver,
    }),
  },
};
