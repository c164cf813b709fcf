import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { useAttentionCount } from './attention';
import { AttentionWatcher } from './AttentionWatcher';

export { useAttention } from './attention';
export { unlessGone } from './unlessGone';

declare module '../../navigation/feature' {
  interface Screens {
    ConsoleDrivers: { status?: 'pending' } | undefined;
    ConsoleNewDriver: undefined;
    ConsoleDriver: { userId: string };
    ConsoleEditDriver: { userId: string };
    ConsoleAccounts: undefined;
    ConsoleAccount: { userId: string };
    ConsoleRatings: { userId: string };
    ConsoleReviewers: undefined;
    ConsoleOffice: undefined;
    ConsoleLog: undefined;
  }
  interface Slots {
    /** Mounted for operators, whichever screen is in front. Calls `useAttention`, draws nothing. */
    consoleAttention: object;
    /** Rows in the groups of the console's menu. */
    consoleRides: object;
    consoleSafety: object;
    consolePeople: object;
    consoleSetup: object;
  }
}

const loadConsole = (): Promise<typeof import('./console')> => import('./console');
const consolePage = consolePages(loadConsole);

export const operator: Feature = {
  tab: {
    name: 'Console',
    path: 'console',
    audience: 'operator',
    icon: LayoutDashboard,
    label: { en: 'Console', es: 'Consola' },
    component: lazyScreen(loadConsole, 'ConsoleScreen'),
    useIsShown: (user) => user?.role === 'operator',
    useBadge: useAttentionCount,
  },
  screens: {
    ConsoleDrivers: consolePage('DriversScreen', 'drivers'),
    ConsoleNewDriver: consolePage('NewDriverScreen', 'drivers/new'),
    ConsoleDriver: consolePage('DriverScreen', 'drivers/:userId'),
    ConsoleEditDriver: consolePage('EditDriverScreen', 'drivers/:userId/edit'),
    ConsoleAccounts: consolePage('AccountsScreen', 'accounts'),
    ConsoleAccount: consolePage('AccountScreen', 'accounts/:userId'),
    ConsoleRatings: consolePage('RatingsScreen', 'accounts/:userId/ratings'),
    ConsoleReviewers: consolePage('ReviewersScreen', 'reviewers'),
    ConsoleOffice: consolePage('OfficeScreen', 'office'),
    ConsoleLog: consolePage('LogScreen', 'log'),
  },
  fills: { consoleAttention: lazyScreen(loadConsole, 'WaitingWork') },
  Watcher: AttentionWatcher,
};
