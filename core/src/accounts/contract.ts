import { type } from 'arktype';
import { Language } from '../language';
import { ById, pageOf, requiredText, route } from '../protocol';
import { Email, SignInCode } from './contact';
import { NewSavedPlace, Profile, SavedPlace, User } from './schemas';

export const accountsContract = {
  sendCode: route('anyone', 'POST /auth/otp', {
    summary: 'E-mail a sign-in code',
    input: type({ email: Email, 'language?': Language }),
  }),
  verifyCode: route('anyone', 'POST /auth/verify', {
    summary: 'Trade a code for a session, making the account if it is new',
    input: type({ email: Email, code: SignInCode, 'language?': Language }),
    output: type({ token: 'string', user: User }),
  }),
  signOut: route('account', 'POST /auth/sign-out', {
    summary: 'End this session, with its sockets and pushes',
  }),
  me: route('account', 'GET /me', { summary: 'The signed-in account', output: User }),
  editProfile: route('account', 'PATCH /me', {
    summary: 'Edit the profile',
    input: Profile.partial(),
    output: User,
  }),
  setPushToken: route('account', 'PUT /me/push-token', {
    summary: 'Say where this session gets pushes, or null for nowhere',
    input: type({ pushToken: requiredText(200).or('null') }),
  }),
  places: {
    list: route('account', 'GET /me/places', {
      summary: 'Saved places',
      output: pageOf(SavedPlace),
    }),
    save: route('account', 'POST /me/places', {
      summary: 'Save a place',
      input: NewSavedPlace,
      output: SavedPlace,
    }),
    edit: route('account', 'PATCH /me/places/{id}', {
      summary: 'Edit a saved place',
      input: NewSavedPlace.partial().merge(ById),
      output: SavedPlace,
    }),
    remove: route('account', 'DELETE /me/places/{id}', {
      summary: 'Remove a saved place',
      input: ById,
    }),
  },
};
