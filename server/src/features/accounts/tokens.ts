import { createSigner, createVerifier } from 'fast-jwt';
import type { Settings } from '../../settings';

type Secret = Pick<Settings, 'sessionSecret'>;

/** A token names its session and carries no expiry: the row decides. */
export function signToken({ sessionSecret }: Secret, sid: string): string {
  return createSigner({ key: sessionSecret, algorithm: 'HS256', noTimestamp: true })({ sid });
}

/** The function gives a token's session, or null for one that this server did not sign. */
export function tokenReader({ sessionSecret }: Secret): (token: string) => string | null {
  const verify = createVerifier({ key: sessionSecret, algorithms: ['HS256'] });
  return (token) => {
    try {
      return (verify(token) as { sid: string }).sid;
    } catch {
      return null;
    }
  };
}
