import { useKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import type { Stop } from '../../../ports';
import { useLocationAccess } from './locationAccess';
import { useReporter } from './reporter';
import { reportingText } from './text';

function onAppStateChange(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function ScreenAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Shares the position, and keeps the screen on, for as long as the driver is on duty. */
export const PositionWatcher = observer(function PositionWatcher({
  isOnDuty,
}: {
  isOnDuty: boolean;
}): ReactNode {
  const client = useClient();
  const reporter = useReporter();
  const access = useLocationAccess();
  const { serviceNotice } = useText(reportingText);
  const { service } = client.ports.dutyLocation;
  const isInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  const isSharing = isOnDuty && access.permission === 'granted';
  const mustStop = !isOnDuty || access.permission === 'denied';

  // The permission may have been changed in Settings.
  useEffect(() => {
    if (isInFront) void access.check();
  }, [access, isInFront]);

  useEffect(() => (isSharing ? reporter.watchPosition() : undefined), [reporter, isSharing]);

  useEffect(() => {
    if (mustStop) void service?.stop();
    // It fails where location is switched off, and the driver is then told that no fix comes.
    else if (isSharing && isInFront) service?.start(serviceNotice).catch(() => undefined);
  }, [service, serviceNotice, mustStop, isSharing, isInFront]);

  // Android also unmounts an app that is swiped away, and the duty outlasts that.
  useEffect(
    () => () => {
      if (client.wasSignedOut) void service?.stop();
    },
    [client, service],
  );

  return isOnDuty && isInFront && <ScreenAwake />;
});
