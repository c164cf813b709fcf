import { isRefusal } from '@island-ride/core/api';
import type { Offer } from '@island-ride/core/drivers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Inline, toast } from '../../../ui';
import { acceptRide, useOffers } from './offers';
import { offerText } from './text';

export function OfferAnswers({ offer }: { offer: Offer }): ReactNode {
  const client = useClient();
  const offers = useOffers();
  const text = useText(offerText);

  async function accept(): Promise<void> {
    try {
      await acceptRide(client, offer.rideId);
    } catch (error) {
      if (!isRefusal(error, 'OFFER_GONE')) throw error;
      // The button goes with its offer, so it cannot be the one to explain.
      offers.lapse(offer);
      toast(text.gone, { id: offer.rideId });
    }
  }

  return (
    <Inline wrap align="flex-end">
      <ActionButton
        grow
        kind="secondary"
        size="large"
        label={text.decline}
        action={() => offers.decline(offer)}
      />
      <View style={{ flexGrow: 8, flexShrink: 1 }}>
        <ActionButton size="large" label={text.accept} action={accept} />
      </View>
    </Inline>
  );
}
