import {
  Aliases,
  islandAt,
  type ManagedPlace,
  PLACE_KIND_WORDS,
  PLACE_KINDS,
  PlaceDetails,
  placeRefusals,
  type Point,
} from '@island-ride/core/places';
import { text as typedText } from '@island-ride/core/protocol';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { type Attempt, useClient, useRead } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import {
  Choice,
  editsIn,
  MapScreen,
  OnceFresh,
  SubmitButton,
  Text,
  TextField,
  toast,
  Toggle,
  UnsavedGuard,
  useErrorText,
  useField,
  useForm,
} from '../../../ui';
import { PlaceMarker } from '../markers';
import { placesText } from '../text';
import { consoleText } from './text';

/** The route's input, with the other names typed in one field. */
const TypedPlace = PlaceDetails.merge({
  aliases: typedText(1000).pipe(
    (typed) => typed.split(/[,\n]/).filter((name) => name.trim()),
    Aliases,
  ),
  approximate: 'boolean',
  hidden: 'boolean',
});

const BLANK = { name: '', aliases: '', kind: 'other', approximate: false, hidden: false } as const;

function PlaceEditor({ place }: { place?: ManagedPlace }): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(consoleText);
  const kinds = useText(PLACE_KIND_WORDS);
  const { tapToMove, pinMapLabel } = useText(placesText);
  const common = useText(commonText);
  const wordError = useErrorText();
  const form = useForm(TypedPlace, place ? { ...place, aliases: place.aliases.join(', ') } : BLANK);
  const { lat, lon } = useWatch({ control: form.control });
  const pin = lat === undefined || lon === undefined ? null : { lat, lon };

  function movePin(point: Point): void {
    form.setValue('lat', point.lat, { shouldDirty: true });
    form.setValue('lon', point.lon, { shouldDirty: true });
    form.setValue('approximate', false, { shouldDirty: true });
  }

  async function save(details: typeof TypedPlace.infer, attempt: Attempt): Promise<void> {
    const saved = place
      ? await client.api.places.edit({ ...editsIn(form, details), id: place.id })
      : await client.api.places.add(details, attempt);
    void client.cache.refresh('places');
    toast.success(saved.hidden ? text.nowHidden(saved.name) : text.nowFound(saved.name));
    navigator.popTo('ConsolePlaces');
  }

  const obstacle = pin ? !islandAt(pin) && wordError(placeRefusals.OFF_ISLAND()) : text.needsPin;
  return (
    <MapScreen
      title={place ? text.correct : text.add}
      map={{ label: pinMapLabel, focus: place ? [place] : [], onPress: movePin }}
      markers={pin && <PlaceMarker point={pin} />}
      sheet="half"
      footer={<SubmitButton form={form} label={common.save} blockedBy={obstacle} action={save} />}
    >
      <Text size="small" tone="muted">
        {tapToMove}
      </Text>
      <TextField form={form} name="name" label={text.name} />
      <TextField
        form={form}
        name="aliases"
        label={text.aliases}
        hint={text.aliasesHint}
        multiline
      />
      <Choice
        label={text.kind}
        options={PLACE_KINDS.map((value) => ({ value, label: kinds[value] }))}
        {...useField(form, 'kind')}
      />
      <Toggle label={text.rough} hint={text.roughHint} {...useField(form, 'approximate')} />
      <Toggle label={text.hide} hint={text.hideHint} {...useField(form, 'hidden')} />
      <UnsavedGuard form={form} />
    </MapScreen>
  );
}

export function NewPlaceScreen(): ReactNode {
  return <PlaceEditor />;
}

export function EditPlaceScreen({ route }: ScreenProps<'ConsolePlace'>): ReactNode {
  const text = useText(consoleText);
  const read = useRead('places.get', { id: route.params.id });
  return (
    <OnceFresh read={read} title={text.correct}>
      {(place) => <PlaceEditor place={place} />}
    </OnceFresh>
  );
}
