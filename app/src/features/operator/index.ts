import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { type Feature, lazyScreen } from '../../navigation';
import { useAttentionCount } from './attention';
import { AttentionWatcher } from './AttentionWatcher';

export { type AttentionItem, useAttention } from './attention';

declare module '../../navigation/feature' {
  interface Slots {
    /** Mounted for operators, whichever screen is in front. Calls `useAttention`, draws nothing. */
    consoleAttention: object;
    /** Rows in the groups of the console's menu. */
    consoleRides: object;
    consolePeople: object;
    consoleSetup: object;
  }
}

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
  Watcher: AttentionWatcher,
};
