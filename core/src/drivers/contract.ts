import { type } from 'arktype';
import { route } from '../protocol';
import { DriverAtWork, DriverStatus, Vehicle } from './schemas';

export const driversContract = {
  register: route('customer', 'PUT /driver', {
    summary: 'Apply to drive, or change the vehicle, which needs approval again',
    input: Vehicle,
    output: DriverAtWork,
  }),
  application: route('account', 'GET /driver/application', {
    summary: 'How the application to drive stands, or null if there is none',
    output: type({ status: DriverStatus.or('null') }),
  }),
  me: route('driver', 'GET /driver', {
    summary: 'This driver, with their offer or ride',
    output: DriverAtWork,
  }),
  setOnline: route('driver', 'PUT /driver/online', {
    summary: 'Go online or offline',
    input: type({ online: 'boolean' }),
    output: DriverAtWork,
  }),
};
