import type { Feature } from '../../navigation';
import { DrivingSection } from './DrivingSection';
import { VehicleScreen } from './VehicleScreen';

export { ApplicationStatus } from './ApplicationStatus';
export { DrivingSection } from './DrivingSection';
export { amendDriver, heldDriver, useDriver } from './useDriver';
export { VehicleFields } from './VehicleFields';

declare module '../../navigation/feature' {
  interface Screens {
    Vehicle: undefined;
  }
}

export const drivers: Feature = {
  screens: { Vehicle: { component: VehicleScreen, path: 'profile/vehicle', audience: 'account' } },
  fills: { profile: DrivingSection },
};
