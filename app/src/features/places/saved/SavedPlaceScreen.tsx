import { ChosenPlace } from '@island-ride/core/places';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { EmptyState, Loaded, Screen } from '../../../ui';
import { placesText } from '../text';
import { SavedPlaceForm } from './SavedPlaceForm';
import { useSavedPlacesRead } from './savedPlaces';

function NoSuchPlace(): ReactNode {
  const text = useText(placesText).saved;
  return (
    <Screen title={text.title}>
      <Loaded read={useSavedPlacesRead()}>
        {() => <EmptyState icon={MapPinOff} tone="muted" title={text.gone} hint={text.goneHint} />}
      </Loaded>
    </Screen>
  );
}

export function NewSavedPlaceScreen({
  route: { params },
}: ScreenProps<'NewSavedPlace'>): ReactNode {
  const place = { lat: Number(params?.lat), lon: Number(params?.lon), address: params?.address };
  if (!ChosenPlace.allows(place)) return <NoSuchPlace />;
  return <SavedPlaceForm initial={{ ...place, label: '', note: '' }} />;
}

export function EditSavedPlaceScreen({ route }: ScreenProps<'EditSavedPlace'>): ReactNode {
  const found = useSavedPlacesRead().data?.items.find(({ id }) => id === route.params.id);
  // The form outlasts its place by the moment between deleting it and leaving.
  const [place, setPlace] = useState(found);
  if (found && !place) setPlace(found);
  if (!place) return <NoSuchPlace />;
  const { id, ...initial } = place;
  return <SavedPlaceForm id={id} initial={initial} />;
}
