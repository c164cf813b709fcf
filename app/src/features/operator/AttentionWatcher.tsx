import { type ReactNode, Suspense } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAccount } from '../../api';
import { Slot } from '../../navigation';
import { type Read, useAttention } from './attention';
import { useWaiting } from './useWaiting';

/** Keeps the console from saying that all is well while nothing is watching. */
function NotWatching(read: Omit<Read<never>, 'data'>): null {
  useAttention({ ...read, data: undefined }, () => []);
  return null;
}

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <NotWatching error={error as Error} refetch={resetErrorBoundary} />;
}

function Watching(): ReactNode {
  const { data, error, refetch } = useWaiting();
  const notYet = <NotWatching error={error} refetch={refetch} />;
  // React never fetches a lazy component twice, so none is asked for until the server answers.
  if (!data) return notYet;
  return (
    <ErrorBoundary FallbackComponent={Crashed}>
      <Suspense fallback={notYet}>
        <Slot name="consoleAttention" with={{}} />
      </Suspense>
    </ErrorBoundary>
  );
}

export function AttentionWatcher(): ReactNode {
  return useAccount().role === 'operator' && <Watching />;
}
