import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../ports';

const KEY = 'token';

/** A driver's locked phone must still be able to send fixes, and no backup may carry the token. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
