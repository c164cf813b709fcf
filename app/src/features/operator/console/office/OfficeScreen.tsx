import { formatPhone } from '@island-ride/core/accounts';
import { type Office, OfficeDetails } from '@island-ride/core/office';
import type { ReactNode } from 'react';
import { putAnswer, useClient, useRead } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  editsIn,
  OnceFresh,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  toast,
  UnsavedGuard,
  useForm,
} from '../../../../ui';
import { officeText } from './text';

function OfficeForm({ office }: { office: Office }): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(officeText);
  const common = useText(commonText);
  const form = useForm(OfficeDetails, { ...office, phone: formatPhone(office.phone) });

  async function save(details: Office): Promise<void> {
    const saved = await client.api.office.edit(editsIn(form, details));
    putAnswer(client, ['office.get', undefined], saved, { keep: true });
    toast.success(common.saved);
    navigator.goBack();
  }

  return (
    <Screen
      title={text.title}
      footer={<SubmitButton form={form} label={common.save} action={save} />}
    >
      <Text size="small" tone="muted">
        {text.about}
      </Text>
      <Stack>
        <TextField form={form} name="phone" kind="phone" label={text.phone} />
        <TextField form={form} name="address" label={text.address} multiline />
        <TextField form={form} name="hours" label={text.hours} hint={text.hoursHint} />
      </Stack>
      <UnsavedGuard form={form} />
    </Screen>
  );
}

export function OfficeScreen(): ReactNode {
  const text = useText(officeText);
  const read = useRead('office.get', undefined, { keep: true });
  return (
    <OnceFresh read={read} title={text.title}>
      {(office) => <OfficeForm office={office} />}
    </OnceFresh>
  );
}
