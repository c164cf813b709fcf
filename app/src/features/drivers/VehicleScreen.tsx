import { type Driver, Vehicle } from '@island-ride/core/drivers';
import type { ReactNode } from 'react';
import { putAnswer, useClient } from '../../api';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Banner, Loaded, Screen, SubmitButton, UnsavedGuard, useForm } from '../../ui';
import { driversText } from './text';
import { useDriver } from './useDriver';
import { VehicleFields } from './VehicleFields';

function VehicleForm({ driver }: { driver: Driver | null }): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(driversText);
  const { vehicleMake = '', vehiclePlate = '', seats = 4 } = driver ?? {};
  const form = useForm(Vehicle, { vehicleMake, vehiclePlate, seats });

  async function send(vehicle: Vehicle): Promise<void> {
    const applicant = await client.api.drivers.register(vehicle);
    putAnswer(client, ['drivers.me', undefined], applicant, { keep: true });
    putAnswer(
      client,
      ['drivers.application', undefined],
      { status: applicant.status },
      { keep: true },
    );
    navigator.goBack();
  }

  return (
    <Screen
      title={driver ? text.yourVehicle : text.apply}
      footer={<SubmitButton form={form} label={text.send} action={send} />}
    >
      {driver?.approved ? (
        <Banner tone="warning" message={text.needsApprovalAgain} />
      ) : (
        <Banner message={text.howItWorks} />
      )}
      <VehicleFields form={form} />
      <UnsavedGuard form={form} />
    </Screen>
  );
}

export function VehicleScreen(): ReactNode {
  const read = useDriver();
  const text = useText(driversText);
  if (read.data !== undefined) return <VehicleForm driver={read.data} />;
  return (
    <Screen title={text.yourVehicle}>
      <Loaded read={read} />
    </Screen>
  );
}
