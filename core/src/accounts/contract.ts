import { type } from 'arktype';
import { Language } from '../language';
import { ById, ByUserId, pageOf, PageRequest, requiredText, route } from '../protocol';
import { Email, SignInCode } from './contact';
import { NewReviewer, Reviewer } from './reviewers';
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
  reviewers: {
    list: route('operator', 'GET /operator/reviewers', {
      summary: "Store reviewers' sign-ins that have not ended",
      input: PageRequest,
      output: pageOf(Reviewer),
    }),
    add: route('operator', 'POST /operator/reviewers', {
      summary: 'Make a rider account for a store reviewer. Its code is shown only this once',
      input: NewReviewer,
      output: Reviewer.merge({ code: 'string' }),
    }),
    end: route('operator', 'DELETE /operator/reviewers/{userId}', {
      summary: "End a store reviewer's sign-in now, with its sessions",
      input: ByUserId,
    }),
  },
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
