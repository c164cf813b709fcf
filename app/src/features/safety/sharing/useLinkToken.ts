import type { ScreenProps } from '../../../navigation';

/** On a phone, the navigator has read the link's `#token=…` as a parameter. */
export function useLinkToken({ route }: ScreenProps<'Follow'>): string {
  return route.params?.token ?? '';
}
