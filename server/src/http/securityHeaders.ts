import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { isLoopback, type Settings } from '../settings';

/** All that data needs. A page's headers would cost a driver's phone 900 bytes every 5 s. */
export const DATA_HEADERS = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export async function addPageHeaders(
  pages: FastifyInstance,
  { publicUrl, mapStyleUrl }: Settings,
): Promise<void> {
  // A map style names the hosts of its own tiles, fonts and icons.
  const mapSources = mapStyleUrl ? [new URL(mapStyleUrl).origin, 'https:'] : [];
  await pages.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...mapSources],
        imgSrc: ["'self'", 'blob:', 'data:', ...mapSources],
        upgradeInsecureRequests: isLoopback(publicUrl) ? null : [],
      },
    },
  });
}
