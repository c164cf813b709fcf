import { createHmac, randomInt } from 'node:crypto';
import type { Settings } from '../../settings';

export function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Keyed, since a plain hash of six digits, or of an IP address, is reversed in moments. */
function hmac({ sessionSecret }: Settings, ...parts: string[]): Buffer {
  return createHmac('sha256', sessionSecret).update(parts.join('\n')).digest();
}

export function codeHmac(settings: Settings, email: string, code: string): Buffer {
  return hmac(settings, 'code', email, code);
}

export function ipHmac(settings: Settings, ip: string): Buffer {
  return hmac(settings, 'ip', ip);
}
