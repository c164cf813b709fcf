import { type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { observer } from 'mobx-react-lite';
import { useAccount, useClient } from '../../api';
import { Slot } from '../../navigation';

export const AttentionWatcher = observer(function AttentionWatcher(): ReactNode {
  const { isOnline } = useClient().connectivity;
  if (useAccount().role !== 'operator') return null;
  return (
    // A browser with no connection cannot fetch the console's code, and the rest must still work.
    <ErrorBoundary fallback={null} resetKeys={[isOnline]}>
      <Suspense>
        <Slot name="consoleAttention" with={{}} />
      </Suspense>
    </ErrorBoundary>
  );
});
