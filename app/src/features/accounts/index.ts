import type { Feature } from '../../navigation';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import { ReturnAfterSignIn } from './ReturnAfterSignIn';

export { PersonRows } from './PersonRows';
export { ProfileButton } from './ProfileButton';
export { ProfileSetupScreen } from './ProfileSetupScreen';
export { SignInScreen } from './SignInScreen';

declare module '../../navigation/feature' {
  interface Screens {
    SignIn: undefined;
    Profile: undefined;
    EditProfile: undefined;
  }
  interface Slots {
    /** Sections of Profile, below the account's own details. */
    profile: object;
    /** Small print at the foot of Sign in. */
    signIn: object;
  }
}

export const accounts: Feature = {
  screens: {
    SignIn: { component: ReturnAfterSignIn, path: 'sign-in', audience: 'account' },
    Profile: { component: ProfileScreen, path: 'profile', audience: 'account' },
    EditProfile: { component: EditProfileScreen, path: 'profile/edit', audience: 'account' },
  },
};
