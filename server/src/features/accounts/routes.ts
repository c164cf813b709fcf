import type { Contract } from '@island-ride/core/api';
import { HOUR, MINUTE } from '@island-ride/core/time';
import type { Authenticate } from '../../caller';
import { change } from '../../change';
import { wholeList } from '../../db';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { createAuthenticator } from './authenticator';
import { purgeKeys } from './idempotency';
import { addReviewer, closeEndedReviews, endReview, listReviewers } from './reviewers';
import { editPlace, listPlaces, removePlace, savePlace } from './savedPlaces';
import { endSession, purgeSessions, setPushToken } from './sessions';
import { purgeCodes, sendCode, verifyCode } from './signIn';
import { editProfile } from './users';

interface Accounts {
  routes: Handlers<Contract['accounts']>;
  authenticate: Authenticate;
}

export function startAccounts(services: Services): Accounts {
  const { db, clock, jobs, settings } = services;
  jobs.repeat('close ended reviews', MINUTE, () => change(services, closeEndedReviews));
  jobs.repeat('purge sign-in records', HOUR, () =>
    change(services, async (tx) => {
      await purgeCodes(tx);
      await purgeSessions(tx);
      await purgeKeys(tx);
    }),
  );

  return {
    authenticate: createAuthenticator(services),
    routes: {
      sendCode: ({ input, ip }) => sendCode(services, input, ip),
      verifyCode: ({ input }) => verifyCode(services, input),
      signOut: ({ caller }) => change(services, (tx) => endSession(tx, caller)),
      me: ({ caller }) => caller,
      editProfile: ({ caller, input }) =>
        change(services, (tx) => editProfile(tx, caller.id, input)),
      setPushToken: ({ caller, input }) =>
        change(services, (tx) => setPushToken(tx, caller, input.pushToken)),
      reviewers: {
        list: ({ input }) => listReviewers({ db, now: clock.now() }, input),
        add: ({ caller, input }) =>
          change(services, (tx) => addReviewer(tx, settings, caller, input.days)),
        end: ({ caller, input }) => change(services, (tx) => endReview(tx, caller, input.userId)),
      },
      places: {
        list: async ({ caller }) => wholeList(await listPlaces(db, caller.id)),
        save: (call) => change(services, (tx) => savePlace(tx, call)),
        edit: ({ caller, input }) => change(services, (tx) => editPlace(tx, caller.id, input)),
        remove: ({ caller, input }) =>
          change(services, (tx) => removePlace(tx, caller.id, input.id)),
      },
    },
  };
}
