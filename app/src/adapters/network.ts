import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../ports';

export function createNetwork(serverUrl: string): Network {
  // Left alone, NetInfo probes Google. The app asks its own server whenever the link changes.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  return { onChange: (listener) => NetInfo.addEventListener(listener) };
}
