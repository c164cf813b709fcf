import type { NewReport } from '@island-ride/core/safety';
import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { AlertsWatcher } from './emergency/alerts';
import { EmergencyButton } from './emergency/EmergencyButton';
import { EmergencyScreen } from './emergency/EmergencyScreen';
import { ChatSafety, DriverSafety, EndedRideSafety, LiveTripSafety } from './fills';
import { ReportScreen } from './reporting/ReportScreen';

export { EmergencyBanner } from './emergency/EmergencyBanner';

declare module '../../navigation/feature' {
  interface Screens {
    Follow: { token: string } | undefined;
    Emergency: { id: string };
    Report: { id: string; subject?: NewReport['subject'] };
    ConsoleEmergencies: undefined;
    ConsoleReports: undefined;
  }
}

const loadConsole = (): Promise<typeof import('./console')> => import('./console');
const consolePage = consolePages(loadConsole);

export const safety: Feature = {
  screens: {
    Follow: {
      component: lazyScreen(() => import('./sharing/FollowScreen'), 'FollowScreen'),
      path: 'follow',
      audience: 'public',
    },
    // Never lazy: it must open with no signal.
    Emergency: { component: EmergencyScreen, path: 'rides/:id/emergency', audience: 'account' },
    Report: { component: ReportScreen, path: 'rides/:id/report', audience: 'account' },
    ConsoleEmergencies: consolePage('EmergenciesScreen', 'emergencies'),
    ConsoleReports: consolePage('ReportsScreen', 'reports'),
  },
  fills: {
    liveTripActions: EmergencyButton,
    liveTrip: LiveTripSafety,
    chatActions: ChatSafety,
    endedRide: EndedRideSafety,
    driverTripActions: DriverSafety,
    operatorRide: lazyScreen(loadConsole, 'RideIncidents'),
    consoleAttention: lazyScreen(loadConsole, 'SafetyAttention'),
    consoleSafety: lazyScreen(loadConsole, 'SafetyMenu'),
  },
  Watcher: AlertsWatcher,
};
