import type { ExpoConfig } from 'expo/config';
import app from '../app/app.json' with { type: 'json' };

/** The product's own configuration, with its paths leading back to its folder. */
export default JSON.parse(JSON.stringify(app.expo).replaceAll('"./', '"../app/')) as ExpoConfig;
