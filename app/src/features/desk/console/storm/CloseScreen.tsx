import { closedPeriod, NewClosure } from '@island-ride/core/closures';
import { type Island, ISLANDS } from '@island-ride/core/places';
import { atIslandTime, DAY, HOUR, islandDay, islandTime, iso } from '@island-ride/core/time';
import { type ReactNode, useState } from 'react';
import { useClient, useShown } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  ActionButton,
  Choice,
  Columns,
  Screen,
  SubmitButton,
  TextField,
  UnsavedGuard,
  useForm,
  WhenPicker,
} from '../../../../ui';
import { PreviewDialog, type Proposal } from './PreviewDialog';
import { stormText } from './text';

const Announcement = NewClosure.pick('message');

interface MomentProps {
  labels: { day: string; time: string };
  value: string;
  onChange: (value: string) => void;
}

function MomentFields({ labels, value, onChange }: MomentProps): ReactNode {
  const dates = useDates();
  const [day, time] = [islandDay(value), islandTime(value)];
  const set = (...parts: [day: string, time: string]): void =>
    onChange(iso(atIslandTime(...parts)));
  return (
    <Columns width={165}>
      <WhenPicker
        mode="date"
        label={labels.day}
        hint={dates.date(value)}
        value={day}
        onChange={(picked) => set(picked, time)}
      />
      <WhenPicker
        mode="time"
        label={labels.time}
        value={time}
        onChange={(picked) => set(day, picked)}
      />
    </Columns>
  );
}

export function CloseScreen(): ReactNode {
  const { api, serverClock } = useClient();
  const shown = useShown('closures', 'desk');
  const navigator = useNavigator();
  const text = useText(stormText);
  const form = useForm(Announcement, { message: '' });
  const [nextHour] = useState(() => Math.ceil(serverClock.now() / HOUR) * HOUR);
  const [island, setIsland] = useState<Island | null>(null);
  const [isAhead, setAhead] = useState(false);
  const [startsAt, setStartsAt] = useState(iso(nextHour));
  const [endsAt, setEndsAt] = useState(iso(nextHour + DAY));
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const plan = { islands: island ? [island] : [...ISLANDS], endsAt, ...(isAhead && { startsAt }) };

  async function propose(): Promise<void> {
    const period = closedPeriod(plan, serverClock.now());
    setProposal({ period, preview: await api.desk.storm.preview(plan) });
  }

  return (
    <Screen
      title={text.close}
      footer={<ActionButton label={text.preview} action={() => form.handleSubmit(propose)()} />}
    >
      <Choice
        fill
        label={text.where}
        options={[
          { value: null, label: text.both },
          ...ISLANDS.map((value) => ({ value, label: value })),
        ]}
        value={island}
        onChange={setIsland}
      />
      <Choice
        fill
        label={text.starting}
        options={[
          { value: false, label: text.now },
          { value: true, label: text.later },
        ]}
        value={isAhead}
        onChange={setAhead}
      />
      {isAhead && <MomentFields labels={text.startsAt} value={startsAt} onChange={setStartsAt} />}
      <MomentFields labels={text.endsAt} value={endsAt} onChange={setEndsAt} />
      <TextField
        multiline
        form={form}
        name="message"
        label={text.message}
        placeholder={text.messageExample}
        hint={text.messageHint}
      />
      {proposal && (
        <PreviewDialog {...proposal} onClose={() => setProposal(null)}>
          <SubmitButton
            form={form}
            kind="alarm"
            label={text.confirm}
            action={async ({ message }, attempt) => {
              await shown(api.desk.storm.close({ ...plan, message }, attempt));
              navigator.popTo('ConsoleClosures');
            }}
          />
        </PreviewDialog>
      )}
      <UnsavedGuard form={form} />
    </Screen>
  );
}
