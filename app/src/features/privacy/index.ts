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

const page = consolePages(() => import('./console'));

export const privacy: Feature = {
  screens: {
    Privacy: {
      component: lazyScreen(() => import('./pages'), 'PrivacyScreen'),
      path: 'privacy',
      audience: 'public',
    },
    DeleteAccount: {
      component: lazyScreen(() => import('./pages'), 'DeleteAccountScreen'),
      path: 'delete-account',
      audience: 'public',
    },
    ConsoleDeletions: page('DeletionsScreen', 'deletions'),
    ConsoleEraseCaller: page('EraseCallerScreen', 'deletions/caller'),
    ConsoleDeletion: page('DeletionScreen', 'deletions/:userId'),
  },
  fills: {
    signIn: PrivacyLinks,
    profile: PrivacySection,
    consoleAttention: lazyScreen(() => import('./console'), 'DeletionDeadlines'),
    consolePeople: lazyScreen(() => import('./console'), 'DeletionsEntry'),
  },
};
