import type { Ports, Storage } from '@island-ride/app/src/ports';

/** Where the development app runs. */
export interface Host {
  serverUrl: string;
  ports?: Pick<Ports, 'storage' | 'tokenStore'>;
  /** Keeps the panel's choices over a reload. */
  memory?: Pick<globalThis.Storage, 'getItem' | 'setItem'>;
  /** Makes the app open on its first screen when it next starts. */
  forgetPage?: () => void;
}

export function phone(): Host {
  return { serverUrl: String(process.env.EXPO_PUBLIC_SERVER_URL) };
}

/** Each tab is a phone of its own, so that a rider and a driver can run side by side. */
export function browserTab(): Host {
  const prefix = 'app:';
  const storage: Storage = {
    getItem: (key) => Promise.resolve(sessionStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve(sessionStorage.setItem(prefix + key, value)),
    removeItem: (key) => Promise.resolve(sessionStorage.removeItem(prefix + key)),
    clear() {
      for (const key of Object.keys(sessionStorage)) {
        if (key.startsWith(prefix)) sessionStorage.removeItem(key);
      }
      return Promise.resolve();
    },
  };
  return {
    serverUrl: window.location.origin,
    ports: {
      storage,
      tokenStore: {
        read: () => storage.getItem('token'),
        write: (token) => storage.setItem('token', token),
        clear: () => storage.removeItem('token'),
      },
    },
    memory: sessionStorage,
    forgetPage: () => window.history.replaceState(null, '', '/app'),
  };
}
