import type { Contract } from '@island-ride/core/api';
import { change } from '../../change';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { logChange } from '../audit';
import { setDriverStatus } from '../drivers';

export function startOperator(services: Services): Handlers<Contract['operator']> {
  return {
    drivers: {
      approve: ({ caller, input }) =>
        change(services, async (tx) => {
          const driver = await setDriverStatus(tx, input.userId, 'approved');
          await logChange(tx, caller, {
            summary: { en: 'Approved a driver', es: 'Aprobó a un conductor' },
            personId: input.userId,
          });
          return driver;
        }),
    },
  };
}
