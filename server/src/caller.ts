import { accountRefusals, hasProfile, type User } from '@island-ride/core/accounts';
import { type Access, refusals } from '@island-ride/core/protocol';

/** The account behind a request or a socket. */
export interface Caller extends User {
  sessionId: string;
  hasAppliedToDrive: boolean;
}

/** Null for a token that is forged, or whose session has ended. */
export type Authenticate = (token: string) => Promise<Caller | null>;

export function checkAccess(access: Exclude<Access, 'anyone'>, caller: Caller | null): Caller {
  if (!caller) throw refusals.NOT_SIGNED_IN();
  if (access === 'operator' && caller.role !== 'operator') throw refusals.FORBIDDEN();
  if (access === 'driver' && !caller.hasAppliedToDrive) throw refusals.FORBIDDEN();
  if (access === 'customer' && caller.suspended) throw accountRefusals.ACCOUNT_SUSPENDED();
  if (access === 'customer' && !hasProfile(caller)) throw accountRefusals.PROFILE_INCOMPLETE();
  return caller;
}
