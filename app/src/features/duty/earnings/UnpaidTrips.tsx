import { afterSteps } from '@island-ride/core/duty';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { usePages } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { Button, Section } from '../../../ui';
import { useReporter } from '../reporting/reporter';
import { earningsText } from './text';
import { TripCard } from './TripCard';

/** However old, a trip stays here until its payment is recorded. */
export const UnpaidTrips = observer(function UnpaidTrips(): ReactNode {
  const text = useText(earningsText);
  const common = useText(commonText);
  const pages = usePages('duty.unpaid', { limit: 3 }, { keep: true, alsoOn: ['rides'] });
  const waiting = useReporter().outbox.queue?.steps ?? [];
  const unpaid = pages.data?.filter((ride) => afterSteps(ride, waiting).paymentState !== 'paid');
  if (!unpaid?.length) return null;
  return (
    <Section title={text.toSettle}>
      {unpaid.map((ride) => (
        <TripCard key={ride.id} ride={ride} />
      ))}
      {pages.hasNextPage && (
        <Button kind="plain" label={common.showMore} onPress={() => void pages.fetchNextPage()} />
      )}
    </Section>
  );
});
