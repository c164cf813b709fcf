import {
  islandAt,
  localityOf,
  metresBetween,
  placeRefusals,
  type Point,
} from '@island-ride/core/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { Button, MapScreen, Row, Stack, Text, useErrorText } from '../../ui';
import { placeAt } from './gazetteer';
import { useHere } from './here';
import { MeMarker, PlaceMarker } from './markers';
import { type PickedPlace, type PlaceRequest, usePlaceRequest } from './picking';
import { useRecents } from './recents';
import { placesText } from './text';

/** A pin that is only put right is still that place, and the driver still needs its name. */
function isStillAt(place: PickedPlace, point: Point): boolean {
  return (
    islandAt(point) !== null && metresBetween(place, point) <= (place.approximate ? 2000 : 200)
  );
}

const PinMap = observer(function PinMap({
  purpose,
  near,
  pin: original,
  onPicked,
}: PlaceRequest): ReactNode {
  const text = useText(placesText);
  const wordError = useErrorText();
  const client = useClient();
  const recents = useRecents();
  const here = useHere();
  const [pin, setPin] = useState(original);
  const centre = original ?? near ?? here.point;
  const island = pin && islandAt(pin);

  function move(point: Point): void {
    const isCorrection = original && isStillAt(original, point);
    setPin(isCorrection ? { ...original, ...point, approximate: false } : placeAt(client, point));
  }

  function confirm(): void {
    if (!pin) return;
    if (island) void recents.add(pin);
    onPicked(pin);
  }

  return (
    <MapScreen
      title={original ? text.movePin : text.mapTitle[purpose]}
      map={{ label: text.pinMapLabel, focus: centre ? [centre] : [], onPress: move }}
      markers={
        <>
          <MeMarker />
          {pin && <PlaceMarker point={pin} />}
        </>
      }
      footer={<Button label={text.usePoint} disabled={!pin} onPress={confirm} />}
    >
      <Stack aria-live="polite">
        {pin ? (
          <Row
            icon={MapPin}
            tone={island ? 'primary' : 'warning'}
            title={pin.address}
            detail={
              island ? `${localityOf(pin)}, ${island}` : wordError(placeRefusals.OFF_ISLAND())
            }
          />
        ) : (
          <Row icon={MapPin} tone="muted" title={text.noPin} detail={text.tapToPlace} />
        )}
      </Stack>
      {original && (
        <Text size="small" tone="muted">
          {text.tapToMove}
        </Text>
      )}
    </MapScreen>
  );
});

export function PlaceOnMapScreen(): ReactNode {
  const request = usePlaceRequest();
  return request && <PinMap {...request} />;
}
