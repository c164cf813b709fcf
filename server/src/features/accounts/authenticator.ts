import { isReviewerEmail } from '@island-ride/core/accounts';
import { SECOND } from '@island-ride/core/time';
import type { Authenticate, Caller } from '../../caller';
import { accountChanged, announcementsMissed } from '../../realtime';
import type { Services } from '../../services';
import { readSession } from './sessions';
import { tokenReader } from './tokens';

/** Bounds how long a process could trust an ended session if it missed the signal. */
const MEMORY = 30 * SECOND;

/** Remembers sessions briefly, so that a screen's requests or a locked phone's fixes share a look-up. */
export function createAuthenticator(services: Services): Authenticate {
  const sessionIn = tokenReader(services.settings);
  let known = new Map<string, Caller>();
  // Replaced and not cleared, so that a look-up under way cannot put back what was forgotten.
  const forget = (): void => void (known = new Map<string, Caller>());
  services.bus.on(accountChanged, forget);
  services.bus.on(announcementsMissed, forget);
  services.jobs.repeat('forget sessions', MEMORY, forget);

  return async (token) => {
    const memory = known;
    const remembered = memory.get(token);
    if (remembered && services.bus.hearsOthers()) return remembered;
    const sessionId = sessionIn(token);
    const caller = sessionId ? await readSession(services, sessionId) : null;
    // A reviewer's sign-in ends by the clock, which sends no signal.
    if (caller && !isReviewerEmail(caller.email)) memory.set(token, caller);
    return caller;
  };
}
