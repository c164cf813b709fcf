import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { PrivacyLinks } from './PrivacyLinks';
import { PrivacySection } from './PrivacySection';

declare module '../../navigation/feature' {
  interface Screens {
    Privacy: undefined;
    DeleteAccount: undefined;
    ConsoleDeletions: undefined;
    ConsoleDeletion: { userId: string };
    ConsoleEraseCaller: undefined;
  }
}

const loadConsole = (): Promise<typeof import('./console')> => import('./console');
const consolePage = consolePages(loadConsole);

const loadPages = (): Promise<typeof import('./pages')> => import('./pages');

export const privacy: Feature = {
  screens: {
    Privacy: {
      component: lazyScreen(loadPages, 'PrivacyScreen'),
      path: 'privacy',
      audience: 'public',
    },
    DeleteAccount: {
      component: lazyScreen(loadPages, 'DeleteAccountScreen'),
      path: 'delete-account',
      audience: 'public',
    },
    ConsoleDeletions: consolePage('DeletionsScreen', 'deletions'),
    ConsoleEraseCaller: consolePage('EraseCallerScreen', 'deletions/caller'),
    ConsoleDeletion: consolePage('DeletionScreen', 'deletions/:userId'),
  },
  fills: {
    signIn: PrivacyLinks,
    profile: PrivacySection,
    consoleAttention: lazyScreen(loadConsole, 'DeletionDeadlines'),
    consolePeople: lazyScreen(loadConsole, 'DeletionsEntry'),
  },
};
