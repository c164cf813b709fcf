import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { useAttentionCount } from './attention';
import { AttentionWatcher } from './AttentionWatcher';

export { type AttentionItem, useAttention } from './attention';
export { type Remove, unlessGone, useRemoval } from './removal';

declare module '../../navigation/feature' {
  interface Screens {
    ConsoleDrivers: { status?: 'pending' } | undefined;
    ConsoleNewDriver: undefined;
    ConsoleDriver: { userId: string };
    ConsoleEditDriver: { userId: string };
    ConsoleAccounts: undefined;
    ConsoleAccount: { userId: string };
    ConsoleReviewers: undefined;
    ConsoleOffice: undefined;
    ConsoleLog: undefined;
  }
  interface Slots {
    /** Mounted for operators, whichever screen is in front. Calls `useAttention`, draws nothing. */
    consoleAttention: object;
    /** Rows in the groups of the console's menu. */
    consoleRides: object;
    consolePeople: object;
    consoleSetup: object;
  }
}

const page = consolePages(() => import('./console'));

export const operator: Feature = {
  tab: {
    name: 'Console',
    path: 'console',
    audience: 'operator',
    icon: LayoutDashboard,
    label: { en: 'Console', es: 'Consola' },
    component: lazyScreen(() => import('./console'), 'ConsoleScreen'),
    useIsShown: (user) => user?.role === 'operator',
    useBadge: useAttentionCount,
  },
  screens: {
    ConsoleDrivers: page('DriversScreen', 'drivers'),
    ConsoleNewDriver: page('NewDriverScreen', 'drivers/new'),
    ConsoleDriver: page('DriverScreen', 'drivers/:userId'),
    ConsoleEditDriver: page('EditDriverScreen', 'drivers/:userId/edit'),
    ConsoleAccounts: page('AccountsScreen', 'accounts'),
    ConsoleAccount: page('AccountScreen', 'accounts/:userId'),
    ConsoleReviewers: page('ReviewersScreen', 'reviewers'),
    ConsoleOffice: page('OfficeScreen', 'office'),
    ConsoleLog: page('LogScreen', 'log'),
  },
  fills: { consoleAttention: lazyScreen(() => import('./console'), 'WaitingWork') },
  Watcher: AttentionWatcher,
};
