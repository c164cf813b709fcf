import { type FareConfig, GivenFareConfig } from '@island-ride/core/fares';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { putAnswer, useClient, useRead } from '../../../api';
import { commonText, useText } from '../../../i18n';
import {
  editsIn,
  Inline,
  OnceFresh,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  toast,
  UnsavedGuard,
  useForm,
} from '../../../ui';
import { Panes } from './Panes';
import { ratesText } from './ratesText';
import { SampleFare } from './SampleFare';

const FIELDS = ['base', 'minimum', 'perKm', 'perMin', 'airportSurcharge', 'deliveryFee'] as const;

export function RatesScreen(): ReactNode {
  const text = useText(ratesText);
  const read = useRead('fares.rates.get', undefined);
  return (
    <OnceFresh read={read} title={text.title} wide>
      {(saved) => <RatesForm saved={saved} />}
    </OnceFresh>
  );
}

function RatesForm({ saved }: { saved: FareConfig }): ReactNode {
  const client = useClient();
  const text = useText(ratesText);
  const common = useText(commonText);
  const form = useForm(GivenFareConfig, saved);

  async function save(typed: FareConfig): Promise<void> {
    const edit = editsIn(form, typed);
    putAnswer(client, ['fares.rates.get', undefined], await client.api.fares.rates.edit(edit));
    toast.success(common.saved);
  }

  const fields = (
    <Stack>
      <Text size="small" tone="muted">
        {text.about}
      </Text>
      <Inline wrap gap="md" align="flex-start">
        {FIELDS.map((field) => (
          <View key={field} style={{ flexBasis: '40%', flexGrow: 1, minWidth: 136 }}>
            <TextField form={form} name={field} kind="amount" label={text.fields[field]} />
          </View>
        ))}
      </Inline>
    </Stack>
  );
  return (
    <Screen
      title={text.title}
      wide
      footer={<SubmitButton form={form} label={common.save} action={save} />}
    >
      <Panes first={fields} second={<SampleFare form={form} saved={saved} />} />
      <UnsavedGuard form={form} />
    </Screen>
  );
}
