import type { ConfigContext } from 'expo/config';

type Config = ConfigContext['config'];

/** Adds to app.json what depends on the deployment: its server's links, and Firebase for pushes. */
export default function configure({ config }: ConfigContext): Config {
  const env: Partial<Record<string, string>> = process.env;
  const server = URL.parse(env.EXPO_PUBLIC_SERVER_URL ?? '');
  if (server?.protocol !== 'https:') {
    // The web client needs no address, but a phone app built without one could never start.
    if (!env.EAS_BUILD) return config;
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to an https address: see docs/phone-builds.md');
  }
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${server.hostname}`] },
    android: {
      ...config.android,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: server.hostname, pathPrefix: '/app/' }],
        },
      ],
    },
  };
}
