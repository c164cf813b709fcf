import type { FastifyInstance } from 'fastify';
import type { ProductionSettings } from '../settings';

/** A phone opens this server's links in the app only if the server vouches for that app. */
export function serveAppLinks(
  http: FastifyInstance,
  { iosAppId, androidApp }: ProductionSettings,
): void {
  if (iosAppId) {
    http.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/app/*' }] }] },
    }));
  }
  if (androidApp) {
    const [name, ...fingerprints] = androidApp.split(/\s*,\s*/);
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: name,
          sha256_cert_fingerprints: fingerprints.map((print) => print.toUpperCase()),
        },
      },
    ]);
  }
}
