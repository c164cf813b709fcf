import type { ExpoConfig } from 'expo/config';
import app from '../app/app.json' with { type: 'json' };

/** The product's own configuration, with its paths leading back to its folder. */
const product = JSON.parse(JSON.stringify(app.expo).replaceAll('"./', '"../app/')) as ExpoConfig;

/** Its own name and identifiers let it be installed beside the real app. */
export default {
  ...product,
  name: `${product.name} Dev`,
  ios: { ...product.ios, bundleIdentifier: `${app.expo.ios.bundleIdentifier}.dev` },
  android: { ...product.android, package: `${app.expo.android.package}.dev` },
} satisfies ExpoConfig;
