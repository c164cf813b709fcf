import { type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { lazyScreen } from '../../navigation';
import { useDriver } from '../drivers';

const DriverWatcher = lazyScreen(() => import('./screens'), 'DriverWatcher');

export function DutyWatcher(): ReactNode {
  const driver = useDriver().data;
  if (!driver) return null;
  // Where a browser cannot fetch the chunk, the Drive tab says so.
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <DriverWatcher driver={driver} />
      </Suspense>
    </ErrorBoundary>
  );
}
