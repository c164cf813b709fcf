import { MINUTE } from '@island-ride/core/time';
import { at, type Shots } from '../shot';
import { turning } from './states';

export const signedOut: Shots = {
  SignIn: at('ride'),
  async 'SignIn.code'({ page, go, island }) {
    await island.pass(MINUTE);
    await go('ride');
    await go('sign-in');
    await page.getByRole('textbox').fill('noel.archibald@example.com');
    await page.keyboard.press('Enter');
  },
};

export const withoutProfile: Shots = {
  'SignIn.profile': at('ride'),
  'SignIn.profile.invalid': at('ride', 'Continue'),
  'SignIn.profile.error': turning(
    'error',
    async ({ page, go }) => {
      await go('ride');
      await page.getByRole('textbox', { name: 'Full name' }).fill('Ione Liburd');
      await page.getByRole('textbox', { name: 'Phone' }).fill('555-0199');
    },
    'Continue',
  ),
};

export const withoutHistory: Shots = {
  'Home.empty': at('ride'),
  'Bookings.empty': at('bookings'),
  'Notifications.empty': at('notifications'),
  'Cart.empty': at('cart'),
  'Home.ashore': at('ride', 'Here on a cruise?', 'Save'),
};
