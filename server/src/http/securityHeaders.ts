import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { isLoopback, type Settings } from '../settings';

export async function addSecurityHeaders(
  http: FastifyInstance,
  { publicUrl, mapStyleUrl }: Settings,
): Promise<void> {
  // A map style names the hosts of its own tiles, fonts and icons.
  const mapSources = mapStyleUrl ? [new URL(mapStyleUrl).origin, 'https:'] : [];
  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...mapSources],
        imgSrc: ["'self'", 'blob:', 'data:', ...mapSources],
        upgradeInsecureRequests: isLoopback(publicUrl) ? null : [],
      },
    },
  });
}
