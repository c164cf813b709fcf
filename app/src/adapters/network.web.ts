import type { Network } from '../ports';

export function createNetwork(): Network {
  return {
    onChange(listener) {
      const listening = new AbortController();
      window.addEventListener('online', listener, listening);
      window.addEventListener('offline', listener, listening);
      return () => listening.abort();
    },
  };
}
