import { type Fulfilment, MAX_ADDRESS_LENGTH, ORDER_WORDS } from '@island-ride/core/store';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Choice, Field, Input, Stack } from '../../../ui';
import { storeText } from '../text';

export const FULFILMENT_ICONS = { delivery: Truck, pickup: Store };

interface Handover {
  fulfilment: Fulfilment;
  address: string;
}

/** Why an order cannot be sent yet, if it lacks its address. */
export function useMissingAddress({ fulfilment, address }: Handover): string | false {
  const text = useText(storeText);
  return fulfilment === 'delivery' && address.trim() === '' && text.addressNeeded;
}

interface Props extends Handover {
  onChange: (handover: Handover) => void;
  children?: ReactNode;
}

export function FulfilmentFields({ fulfilment, address, onChange, children }: Props): ReactNode {
  const text = useText(storeText);
  const { fulfilments } = useText(ORDER_WORDS);
  return (
    <Stack gap="md">
      <Choice
        fill
        label={text.fulfilment}
        options={(['delivery', 'pickup'] as const).map((value) => ({
          value,
          label: fulfilments[value],
          icon: FULFILMENT_ICONS[value],
        }))}
        value={fulfilment}
        onChange={(chosen) => onChange({ fulfilment: chosen, address })}
      />
      {fulfilment === 'delivery' && (
        <Field label={text.address} hint={text.addressHint}>
          <Input
            label={text.address}
            multiline
            autoComplete="street-address"
            maxLength={MAX_ADDRESS_LENGTH}
            value={address}
            onChangeText={(typed) => onChange({ fulfilment, address: typed })}
          />
        </Field>
      )}
      {children}
    </Stack>
  );
}
