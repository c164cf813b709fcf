import { MINUTE } from '@island-ride/core/time';
import * as ExpoLocation from 'expo-location';
import { Linking } from 'react-native';
import type { Location } from '../ports';

export const location: Location = {
  permission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await ExpoLocation.requestForegroundPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  async current() {
    const { coords } =
      (await ExpoLocation.getLastKnownPositionAsync({
        maxAge: MINUTE / 2,
        requiredAccuracy: 50,
      })) ?? (await ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.High }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
