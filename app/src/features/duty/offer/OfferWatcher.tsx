import type { DriverAtWork, Offer } from '@island-ride/core/drivers';
import { millis } from '@island-ride/core/time';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { useClient, useRoom } from '../../../api';
import { useText } from '../../../i18n';
import { Dialog, toast } from '../../../ui';
import { amendDriver, heldDriver } from '../../drivers';
import { OfferAnswers } from './OfferAnswers';
import { OfferDetails } from './OfferDetails';
import { useOffers } from './offers';
import { offerText } from './text';

const OpenOffer = observer(function OpenOffer({ offer }: { offer: Offer }): ReactNode {
  const { ports, serverClock } = useClient();
  const offers = useOffers();
  const text = useText(offerText);
  const [isPutAside, setPutAside] = useState(false);

  useEffect(() => (isPutAside ? undefined : ports.alarm.ring()), [ports, isPutAside]);
  // A push's time to live only stops a late delivery. One that has arrived stays in the tray.
  const { rideId: targetId } = offer;
  useEffect(() => () => void ports.push?.dismissAll({ targetId }), [ports, targetId]);
  useEffect(
    () => ports.clock.after(millis(offer.expiresAt) - serverClock.now(), () => offers.lapse(offer)),
    [ports, serverClock, offers, offer],
  );

  if (offers.isHomeInFront || isPutAside) return null;
  return (
    <Dialog urgent title={text.newRide} onClose={() => setPutAside(true)}>
      <OfferDetails offer={offer} />
      <OfferAnswers offer={offer} />
    </Dialog>
  );
});

export const OfferWatcher = observer(function OfferWatcher({
  driver,
}: {
  driver: DriverAtWork;
}): ReactNode {
  const client = useClient();
  const offers = useOffers();
  const text = useText(offerText);
  const offer = offers.ifOpen(driver.offer);

  useRoom(`driver:${driver.userId}`, (message) => {
    if (message.type === 'offer') {
      const { type: _type, room: _room, ...offered } = message;
      amendDriver(client, { offer: offered });
    } else if (message.type === 'offer_withdrawn') {
      // From another server process, it can arrive after the next offer.
      const held = heldDriver(client)?.offer;
      if (held && held.rideId !== message.rideId) return;
      amendDriver(client, { offer: null });
      if (message.rideId !== offers.declinedRideId) toast(text.gone, { id: message.rideId });
    } else if (message.type === 'joined') {
      void client.cache.refresh('drivers');
    }
  });

  return offer && <OpenOffer key={offer.expiresAt} offer={offer} />;
});
