import { atIslandTime, islandDay, islandTime, iso } from '@island-ride/core/time';
import { Cancellation, NewSlot, type TourSlot } from '@island-ride/core/tours';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useClient, useShown } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import type { Remove } from '../../../../navigation';
import {
  ActionButton,
  Banner,
  Button,
  Dialog,
  editsIn,
  ReasonButton,
  SubmitButton,
  TextField,
  useField,
  useForm,
  WhenPicker,
} from '../../../../ui';
import { toursText } from '../../text';
import { consoleText } from '../text';

function SlotEditor({ slot, onClose }: { slot: TourSlot; onClose: () => void }): ReactNode {
  const { tours } = useClient().api;
  const shown = useShown('tours');
  const text = useText(consoleText);
  const common = useText(commonText);
  const form = useForm(NewSlot, { startsAt: slot.startsAt, capacity: slot.capacity });
  const start = useField(form, 'startsAt');
  const [day, time] = [islandDay(start.value), islandTime(start.value)];
  const moveTo = (...when: [day: string, time: string]): void =>
    start.onChange(iso(atIslandTime(...when)));

  async function edit(values: NewSlot): Promise<void> {
    await shown(tours.slots.edit({ id: slot.tourId, slotId: slot.id, ...editsIn(form, values) }));
    onClose();
  }

  return (
    <Dialog title={text.editSlot} onClose={onClose}>
      <WhenPicker
        mode="date"
        label={text.day}
        value={day}
        onChange={(picked) => moveTo(picked, time)}
      />
      <WhenPicker
        mode="time"
        label={text.time}
        value={time}
        onChange={(picked) => moveTo(day, picked)}
      />
      <TextField form={form} name="capacity" kind="count" label={text.seats} />
      {slot.seatsTaken > 0 && start.value !== slot.startsAt && (
        <Banner message={text.movingTells} />
      )}
      <SubmitButton form={form} label={common.save} action={edit} />
    </Dialog>
  );
}

export function SlotActions({ slot, remove }: { slot: TourSlot; remove: Remove }): ReactNode {
  const { tours } = useClient().api;
  const shown = useShown('tours');
  const text = useText(consoleText);
  const words = useText(toursText);
  const [isEditing, setEditing] = useState(false);
  const ids = { id: slot.tourId, slotId: slot.id };
  return (
    <>
      <Button
        kind="secondary"
        size="compact"
        icon={Pencil}
        label={text.editSlot}
        onPress={() => setEditing(true)}
      />
      {isEditing && <SlotEditor slot={slot} onClose={() => setEditing(false)} />}
      {slot.seatsTaken > 0 ? (
        <ReasonButton
          kind="danger"
          size="compact"
          label={text.cancelSlot}
          schema={Cancellation}
          question={{
            title: text.cancelSlot,
            message: text.cancelSlotHint,
            label: words.cancelQuestion.label,
          }}
          field={{ label: text.reason }}
          action={(reason) => shown(tours.slots.delete({ ...ids, reason }))}
        />
      ) : (
        <ActionButton
          kind="danger"
          size="compact"
          label={text.deleteSlot}
          confirm={text.deleteSlotQuestion}
          action={() => remove(() => tours.slots.delete(ids))}
        />
      )}
    </>
  );
}
