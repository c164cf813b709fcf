import { useClient } from '../../../api';
import { useNavigator } from '../../../navigation';

/** Goes back to the screen before, which shows the change even while the socket is down. */
export function useFinish(): () => void {
  const { cache } = useClient();
  const navigator = useNavigator();
  return () => {
    navigator.goBack();
    void cache.refresh('store');
  };
}
