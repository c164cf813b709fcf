import { LIVE } from '@island-ride/core/rides';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useClient } from '../../../api';
import { useNavigator } from '../../../navigation';
import { useMyRides, useOpenRides } from './useMyRides';
import { putRide } from './useRide';

/** False once a link, a push or the person has chosen where to be. */
function isAtStart({ routes: [tabs, ...above] }: Pick<NavigationState, 'routes'>): boolean {
  if (!tabs || above.length > 0) return false;
  const tab = getFocusedRouteNameFromRoute(tabs) ?? 'Home';
  return tab === 'Home' || (tab === 'Drive' && tabs.params === undefined);
}

/** Keeps the account's rides on the phone, and returns to a live one when the app is reopened. */
export function RidesWatcher(): null {
  const client = useClient();
  const navigator = useNavigator();
  const container = use(NavigationContainerRefContext);
  const { rides, wasAsked, areFresh } = useOpenRides();
  useMyRides();

  // A ride booked long ago may lie beyond the first page of the list. Putting a kept one again
  // would pass it off as today's news.
  useEffect(() => {
    if (areFresh) rides?.forEach((ride) => putRide(client, ride));
  }, [client, rides, areFresh]);

  // On a slow line the answer can come after someone has gone elsewhere and come back on purpose.
  const hasLeftStart = useRef(false);
  useEffect(() => {
    function notice(): void {
      const screens = container?.getRootState();
      if (screens && !isAtStart(screens)) hasLeftStart.current = true;
    }
    notice();
    return container?.addListener('state', notice);
  }, [container]);

  const resume = useEffectEvent(() => {
    const live = rides?.find(({ status }) => LIVE.includes(status));
    const screens = container?.getRootState();
    if (live && screens && isAtStart(screens) && !hasLeftStart.current)
      navigator.navigate('Ride', { id: live.id });
  });
  useEffect(() => {
    if (wasAsked) resume();
  }, [wasAsked]);

  return null;
}
