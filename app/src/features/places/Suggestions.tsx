import { type Point, type Shelf, SHELVES, placesToBrowse } from '@island-ride/core/places';
import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useText } from '../../i18n';
import { Choice, Row, Stack, Text } from '../../ui';
import { useGeocoder } from './gazetteer';
import { KnownPlaceRow } from './KnownPlaceRow';
import type { PlaceRequest } from './picking';
import { useRecents } from './recents';
import { SavedPlaceRow } from './saved/SavedPlaceRow';
import { useSavedPlaces } from './saved/savedPlaces';
import { placesText } from './text';

/** The screen opens with a rider's own places, or else this many others. The rest follow at once. */
const FIRST_ROWS = 3;

function Group({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  if (!rows.some(Boolean)) return null;
  return (
    <View>
      <Text heading={2} bold>
        {title}
      </Text>
      {rows}
    </View>
  );
}

/** What search offers before anything is typed. */
export const Suggestions = observer(function Suggestions({
  near = null,
  otherEnd,
  onPicked,
}: Omit<PlaceRequest, 'purpose'>): ReactNode {
  const text = useText(placesText);
  const places = useGeocoder()
    .places()
    .filter(({ name }) => name !== otherEnd?.address);
  const [shelf, setShelf] = useState<Shelf>('popular');
  const isOpening = useDeferredValue(false, true);
  const isTaken = ({ lat, lon }: Point): boolean => lat === otherEnd?.lat && lon === otherEnd.lon;

  const saved = useSavedPlaces().map(
    (place) =>
      !isTaken(place) && <SavedPlaceRow key={place.id} place={place} onPicked={onPicked} />,
  );

  const recent = useRecents().all.map((pin) => {
    if (typeof pin === 'string') {
      const place = places.find(({ id }) => id === pin);
      return place && <KnownPlaceRow key={pin} place={place} icon={Clock} onPicked={onPicked} />;
    }
    if (isTaken(pin)) return null;
    return (
      <Row
        key={pin.address}
        icon={Clock}
        tone="muted"
        title={pin.address}
        detail={text.pinOnMap}
        trailing={false}
        onPress={() => onPicked(pin)}
      />
    );
  });

  return (
    <>
      <Group title={text.saved.title} rows={saved} />
      <Group title={text.recent} rows={recent} />
      {!(isOpening && [...saved, ...recent].some(Boolean)) && (
        <Stack gap="sm">
          <Choice
            hideLabel
            fill
            label={text.browse}
            options={SHELVES.map((value) => ({ value, label: text.shelves[value] }))}
            value={shelf}
            onChange={setShelf}
          />
          <View>
            {placesToBrowse(places, shelf, near)
              .slice(0, isOpening ? FIRST_ROWS : undefined)
              .map((place) => (
                <KnownPlaceRow key={place.id} place={place} onPicked={onPicked} />
              ))}
          </View>
        </Stack>
      )}
    </>
  );
});
