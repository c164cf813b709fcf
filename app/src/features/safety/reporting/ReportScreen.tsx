import type { Ride } from '@island-ride/core/rides';
import { NewReport, REPORT_CATEGORIES } from '@island-ride/core/safety';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { type Attempt, useAccount, useClient } from '../../../api';
import { useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import {
  Banner,
  Choice,
  Loaded,
  Screen,
  SubmitButton,
  TextField,
  toast,
  UnsavedGuard,
  useField,
  useForm,
} from '../../../ui';
import { useRide } from '../../rides';
import { EmergencyButton } from '../emergency/EmergencyButton';
import { sideOf } from '../sideOf';
import { reportText } from './text';

function Consequences({ ride }: { ride: Ride }): ReactNode {
  const text = useText(reportText);
  const other = sideOf(ride, useAccount()) === 'rider' ? ride.driver : ride.rider;
  if (!other) return null;
  const matching = ride.riderId ? text.apart(other.fullName) : text.caller(other.fullName);
  const rest = ride.endedAt ? text.private : `${text.private} ${text.goesOn}`;
  return <Banner icon={ShieldCheck} message={`${matching}\n${rest}`} />;
}

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>): ReactNode {
  const { api } = useClient();
  const text = useText(reportText);
  const navigator = useNavigator();
  const read = useRide(params.id);
  const subject = params.subject === 'chat' ? 'chat' : 'ride';
  const form = useForm(NewReport, { subject, details: '' });
  const category = useField(form, 'category');

  async function send(report: NewReport, attempt: Attempt): Promise<void> {
    await api.safety.reports.file({ id: params.id, ...report }, attempt);
    toast.success(text.sent);
    navigator.goBack();
  }

  return (
    <Screen
      title={text.title[subject]}
      actions={read.data && <EmergencyButton ride={read.data} />}
      footer={read.data && <SubmitButton form={form} label={text.send} action={send} />}
    >
      <Loaded read={read}>
        {(ride) => (
          <>
            <Choice
              label={text.category}
              options={REPORT_CATEGORIES.map((value) => ({ value, label: text.categories[value] }))}
              {...category}
            />
            <TextField form={form} name="details" label={text.details} multiline />
            <Consequences ride={ride} />
          </>
        )}
      </Loaded>
      <UnsavedGuard form={form} />
    </Screen>
  );
}
