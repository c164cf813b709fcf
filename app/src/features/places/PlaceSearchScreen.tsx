import { hasWordsOf } from '@island-ride/core/places';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Button, EmptyState, Row, Screen, SearchInput, space, Stack } from '../../ui';
import { useGeocoder } from './gazetteer';
import { useHere } from './here';
import { KnownPlaceRow, usePickKnown } from './KnownPlaceRow';
import { LocationBanner } from './LocationBanner';
import { type PlaceRequest, usePlaceRequest } from './picking';
import { SavedPlaceRow } from './saved/SavedPlaceRow';
import { asPicked, useAsSaved, useSavedPlaces } from './saved/savedPlaces';
import { Suggestions } from './Suggestions';
import { placesText } from './text';

const MAX_RESULTS = 12;

const CurrentLocation = observer(function CurrentLocation({
  purpose,
  onPicked,
}: PlaceRequest): ReactNode {
  const here = useHere();
  const asSaved = useAsSaved();
  const navigator = useNavigator();
  const text = useText(placesText).location;

  async function pick(): Promise<void> {
    const place = await here.locate({ mayAsk: true });
    if (place && navigator.isFocused()) onPicked(asSaved(place));
  }

  if (['denied', 'unavailable', 'away'].includes(here.status)) {
    return purpose === 'pickup' && <LocationBanner />;
  }
  return (
    <Row
      icon={LocateFixed}
      title={text.current}
      detail={here.status === 'locating' ? text.locating : here.place?.address}
      trailing={false}
      onPress={() => void pick()}
    />
  );
});

const Search = observer(function Search({
  purpose,
  near,
  otherEnd,
  onPicked,
}: PlaceRequest): ReactNode {
  const text = useText(placesText);
  const navigator = useNavigator();
  const geocoder = useGeocoder();
  const here = useHere();
  const pickKnown = usePickKnown(onPicked);
  const [typed, setTyped] = useState('');

  const from = near ?? here.point;
  const query = typed.trim();
  const results = query ? geocoder.search(query, from, MAX_RESULTS) : [];
  const saved = useSavedPlaces().filter(({ label }) => hasWordsOf(label, query));

  function pickFirst(): void {
    if (saved[0]) onPicked(asPicked(saved[0]));
    else if (results[0]) pickKnown(results[0]);
  }

  return (
    <Screen
      title={text.searchTitle[purpose]}
      scroll={false}
      footer={
        <Button
          kind="secondary"
          icon={MapPinned}
          label={text.chooseOnMap}
          onPress={() => navigator.navigate('PlaceOnMap')}
        />
      }
    >
      <SearchInput
        autoFocus
        label={text.search}
        placeholder={text.searchHint}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={pickFirst}
      />
      <ScrollView
        key={query ? 'results' : 'suggestions'}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {query === '' ? (
          <Stack gap="md">
            {purpose !== 'dropoff' && <CurrentLocation purpose={purpose} onPicked={onPicked} />}
            <Suggestions near={from} otherEnd={otherEnd} onPicked={onPicked} />
          </Stack>
        ) : saved.length + results.length === 0 ? (
          <EmptyState icon={SearchX} tone="muted" title={text.noMatch} hint={text.noMatchHint} />
        ) : (
          <>
            {saved.map((place) => (
              <SavedPlaceRow key={place.id} place={place} onPicked={onPicked} />
            ))}
            {results.map((place) => (
              <KnownPlaceRow key={place.id} place={place} onPicked={onPicked} />
            ))}
          </>
        )}
      </ScrollView>
    </Screen>
  );
});

export function PlaceSearchScreen(): ReactNode {
  const request = usePlaceRequest();
  return request && <Search {...request} />;
}

const styles = StyleSheet.create({ list: { paddingVertical: space.md } });
