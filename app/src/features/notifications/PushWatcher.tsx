import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useClient } from '../../api';
import { usePushes } from './pushes';
import { useOpenTarget } from './useOpenTarget';

export const PushWatcher = observer(function PushWatcher(): null {
  const { ports, connectivity } = useClient();
  const { isOnline } = connectivity;
  const pushes = usePushes();
  const open = useEffectEvent(useOpenTarget());

  useEffect(() => ports.push?.onTap((target) => open(target)), [ports]);

  useEffect(() => {
    if (!isOnline) return;
    const sync = (): void => void pushes.sync({ mayAsk: false });
    sync();
    // The permission may have been changed in Settings.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && sync());
    return () => foreground.remove();
  }, [pushes, isOnline]);

  return null;
});
