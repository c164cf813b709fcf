import { islandAt, type Place } from '@island-ride/core/places';
import type { NewTour } from '@island-ride/core/tours';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useText } from '../../../../i18n';
import {
  Button,
  Field,
  type Form,
  Stack,
  TextField,
  Toggle,
  UnsavedGuard,
  useField,
} from '../../../../ui';
import { PhotoField } from '../../../photos';
import { InlineMap, PlaceMarker, usePickPlace } from '../../../places';
import { TOUR_PHOTO } from '../../looks';
import { toursText } from '../../text';
import { consoleText } from '../text';

interface Props {
  form: Form<NewTour>;
}

/** The island follows from the point, so the two cannot disagree. */
function MeetingPointField({ form }: Props): ReactNode {
  const text = useText(consoleText);
  const label = useText(toursText).meetingPoint;
  const pick = usePickPlace();
  const lat = useField(form, 'meetLat');
  const lon = useField(form, 'meetLon');
  const island = useField(form, 'island');
  const address = useField(form, 'meetAddress');
  const point = Number.isFinite(lat.value) ? { lat: lat.value, lon: lon.value } : null;

  function onPicked(place: Place): void {
    lat.onChange(place.lat);
    lon.onChange(place.lon);
    island.onChange(islandAt(place) ?? island.value);
    address.onChange(place.address);
  }

  return (
    <>
      <Field label={label} error={island.error}>
        <Stack gap="sm">
          {point && (
            <InlineMap label={label} focus={[point]} height={160}>
              <PlaceMarker point={point} />
            </InlineMap>
          )}
          <Button
            kind="secondary"
            size="compact"
            icon={MapPin}
            label={point ? text.changePoint : text.choosePoint}
            onPress={() => pick({ purpose: 'place', near: point, onPicked })}
          />
        </Stack>
      </Field>
      {point && <TextField form={form} name="meetAddress" label={text.meetAddress} />}
    </>
  );
}

export function TourFields({ form }: Props): ReactNode {
  const text = useText(consoleText);
  return (
    <Stack>
      <TextField form={form} name="title" label={text.title} />
      <TextField
        form={form}
        name="description"
        label={text.description}
        multiline
        onSubmitEditing={undefined}
      />
      <TextField form={form} name="durationMin" kind="count" label={text.duration} />
      <TextField form={form} name="pricePerPerson" kind="amount" label={text.pricePerPerson} />
      <MeetingPointField form={form} />
      <PhotoField {...TOUR_PHOTO} {...useField(form, 'photoUrl')} />
      <OnOfferField form={form} />
      <UnsavedGuard form={form} />
    </Stack>
  );
}

function OnOfferField({ form }: Props): ReactNode {
  const text = useText(consoleText);
  const { value = true, onChange } = useField(form, 'active');
  return <Toggle label={text.onOffer} hint={text.onOfferHint} value={value} onChange={onChange} />;
}
