import { NewSavedPlace } from '@island-ride/core/accounts';
import type { Place } from '@island-ride/core/places';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { type Attempt, useClient } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import {
  ActionButton,
  Button,
  Inline,
  Screen,
  Stack,
  SubmitButton,
  TextField,
  UnsavedGuard,
  useForm,
} from '../../../ui';
import { InlineMap } from '../InlineMap';
import { PlaceMarker } from '../markers';
import { usePickPlace } from '../picking';
import { placesText } from '../text';

/** Edits the saved place `id`, or without one, saves a new place. */
export function SavedPlaceForm({
  id,
  initial,
}: {
  id?: string;
  initial: NewSavedPlace;
}): ReactNode {
  const { api, cache } = useClient();
  const navigator = useNavigator();
  const pickPlace = usePickPlace();
  const { saved: text, movePin } = useText(placesText);
  const common = useText(commonText);
  const form = useForm(NewSavedPlace, initial);
  const [lat, lon, address] = useWatch({ control: form.control, name: ['lat', 'lon', 'address'] });
  const pin = { lat, lon, address };

  function onPicked(place: Place): void {
    for (const name of ['lat', 'lon', 'address'] as const) {
      form.setValue(name, place[name], { shouldDirty: true });
    }
  }

  async function leave(): Promise<void> {
    await cache.refresh('accounts');
    navigator.goBack();
  }

  async function save(place: NewSavedPlace, attempt: Attempt): Promise<void> {
    if (id) await api.accounts.places.edit({ ...place, id });
    else await api.accounts.places.save(place, attempt);
    await leave();
  }

  async function remove(savedId: string): Promise<void> {
    await api.accounts.places.remove({ id: savedId });
    form.reset();
    await leave();
  }

  return (
    <Screen
      title={id ? text.editTitle : text.newTitle}
      footer={<SubmitButton form={form} label={common.save} action={save} />}
    >
      <Stack gap="sm">
        <InlineMap label={text.mapLabel} focus={[pin]} height={170}>
          <PlaceMarker point={pin} />
        </InlineMap>
        <Inline wrap>
          <Button
            grow
            kind="secondary"
            size="compact"
            icon={MapPinned}
            label={movePin}
            onPress={() =>
              pickPlace({ purpose: 'place', pin: { ...pin, approximate: true }, onPicked })
            }
          />
          <Button
            grow
            kind="secondary"
            size="compact"
            icon={Search}
            label={text.another}
            onPress={() => pickPlace({ purpose: 'place', onPicked })}
          />
        </Inline>
      </Stack>
      <Stack>
        <TextField form={form} name="label" label={text.label} hint={text.labelExample} />
        <TextField form={form} name="address" label={text.address} />
        <TextField multiline form={form} name="note" label={text.note} hint={text.noteExample} />
      </Stack>
      {id !== undefined && (
        <ActionButton
          kind="danger"
          icon={Trash}
          label={text.remove}
          confirm={{ title: text.removeQuestion(initial.label), label: common.delete }}
          action={() => remove(id)}
        />
      )}
      <UnsavedGuard form={form} />
    </Screen>
  );
}
