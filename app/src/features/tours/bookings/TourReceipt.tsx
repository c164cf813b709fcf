import type { TourBooking } from '@island-ride/core/tours';
import type { ReactNode } from 'react';
import { commonText, useDates, useText } from '../../../i18n';
import { Card, Fact, Price, Section, usePriceText } from '../../../ui';
import { PaymentStatus } from '../../payments';
import { toursText } from '../text';

export function TourReceipt({ booking }: { booking: TourBooking }): ReactNode {
  const text = useText(toursText);
  const common = useText(commonText);
  const each = usePriceText()(booking.pricePerPerson);
  return (
    <Section title={text.receipt}>
      <Card>
        <Fact label={text.bookedOn}>{useDates().date(booking.createdAt)}</Fact>
        <Fact label={text.people}>{`${booking.people} × ${each}`}</Fact>
        <Fact label={common.total} strong>
          <Price amount={booking.total} bold inBoth />
        </Fact>
        <Fact label={common.paymentMethod[booking.paymentMethod]}>
          <PaymentStatus booking={booking} />
        </Fact>
      </Card>
    </Section>
  );
}
