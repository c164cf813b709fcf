import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import { commonText, useText } from '../../../i18n';
import { Dialog, Row, usePriceText } from '../../../ui';
import type { RideWithEnds } from '../ride/hasEnds';
import { RideFacts } from '../ride/RideFacts';
import { rideText } from '../ride/text';

/** One row that opens the rest, so that the sheet leaves the map its room. */
export function TripDetails({ ride }: { ride: RideWithEnds }): ReactNode {
  const text = useText(rideText);
  const common = useText(commonText);
  const priceText = usePriceText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={Route}
        tone="muted"
        title={text.to(ride.dropoff.address)}
        detail={`${priceText(ride.fareEstimate)} · ${common.paymentMethod[ride.paymentMethod]}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={text.named(ride.reference)} onClose={() => setOpen(false)}>
          <RideFacts ride={ride} />
        </Dialog>
      )}
    </>
  );
}
