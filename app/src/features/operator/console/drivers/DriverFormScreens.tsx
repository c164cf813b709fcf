import { formatPhone } from '@island-ride/core/accounts';
import { DriverDetails, type ListedDriver, NewDriver } from '@island-ride/core/operator';
import type { ReactNode } from 'react';
import { useClient, useRead, useShown } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import {
  Banner,
  editsIn,
  OnceFresh,
  Screen,
  Stack,
  SubmitButton,
  TextField,
  toast,
  UnsavedGuard,
  useForm,
} from '../../../../ui';
import { VehicleFields } from '../../../drivers';
import { ABOUT_PEOPLE } from '../people';
import { driversText } from './text';

/** The office needs to be able to phone a driver who has not signed in yet. */
const NamedDriver = NewDriver.required();

/** The fields are about someone else, so the browser must not offer the operator's own details. */
const SOMEONE_ELSE = { autoComplete: 'off' } as const;

const BLANK = { email: '', fullName: '', phone: '', vehicleMake: '', vehiclePlate: '', seats: 4 };

export function NewDriverScreen(): ReactNode {
  const { drivers } = useClient().api.operator;
  const navigator = useNavigator();
  const text = useText(driversText);
  const shown = useShown('accounts');
  const form = useForm(NamedDriver, BLANK);
  const field = { form, ...SOMEONE_ELSE };

  async function add(driver: NewDriver): Promise<void> {
    const { userId } = await shown(drivers.create(driver));
    toast.success(text.added);
    navigator.replace('ConsoleDriver', { userId });
  }

  return (
    <Screen
      title={text.add}
      footer={<SubmitButton form={form} label={useText(commonText).save} action={add} />}
    >
      <Banner message={text.addHint} />
      <Stack>
        <TextField {...field} name="email" kind="email" label={text.email} hint={text.emailHint} />
        <TextField {...field} name="fullName" kind="name" label={text.fullName} />
        <TextField {...field} name="phone" kind="phone" label={text.phone} />
        <VehicleFields form={form} />
      </Stack>
      <UnsavedGuard form={form} />
    </Screen>
  );
}

function EditDriver({ driver }: { driver: ListedDriver }): ReactNode {
  const { userId, fullName, phone, vehicleMake, vehiclePlate, seats } = driver;
  const { drivers } = useClient().api.operator;
  const navigator = useNavigator();
  const text = useText(driversText);
  const shown = useShown('accounts');
  const form = useForm(DriverDetails, {
    fullName,
    phone: formatPhone(phone),
    vehicleMake,
    vehiclePlate,
    seats,
  });
  const field = { form, ...SOMEONE_ELSE };

  async function save(details: DriverDetails): Promise<void> {
    await shown(drivers.edit({ userId, ...editsIn(form, details) }));
    navigator.goBack();
  }

  return (
    <Screen
      title={text.edit}
      footer={<SubmitButton form={form} label={useText(commonText).save} action={save} />}
    >
      <Stack>
        <TextField {...field} name="fullName" kind="name" label={text.fullName} />
        <TextField {...field} name="phone" kind="phone" label={text.phone} />
        <VehicleFields form={form} />
      </Stack>
      <UnsavedGuard form={form} />
    </Screen>
  );
}

export function EditDriverScreen({ route }: ScreenProps<'ConsoleEditDriver'>): ReactNode {
  const text = useText(driversText);
  const read = useRead('operator.drivers.get', route.params, ABOUT_PEOPLE);
  return (
    <OnceFresh read={read} title={text.edit}>
      {(driver) => <EditDriver driver={driver} />}
    </OnceFresh>
  );
}
