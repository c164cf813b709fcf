import { MAX_SAVED_PLACES, type SavedPlace } from '@island-ride/core/accounts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Chip, Inline, Loaded, Section, Skeleton, space } from '../../../ui';
import { savedPlaceIcon, usePickPlace, useSavedPlacesRead, useSavePlace } from '../../places';
import { homeText } from './text';

export function SavedPlaceChips({
  onChoose,
}: {
  onChoose: (place: SavedPlace) => void;
}): ReactNode {
  const text = useText(homeText);
  const read = useSavedPlacesRead();
  const pick = usePickPlace();
  const save = useSavePlace();
  return (
    <Section
      title={read.data ? `${text.savedPlaces} (${read.data.items.length})` : text.savedPlaces}
    >
      <Loaded read={read} skeleton={<Skeleton rows={1} height={space.huge} />}>
        {({ items: places }) => (
          <Inline wrap>
            {places.map((place) => (
              <Chip
                key={place.id}
                icon={savedPlaceIcon(place.label)}
                label={place.label}
                onPress={() => onChoose(place)}
              />
            ))}
            {places.length < MAX_SAVED_PLACES && (
              <Chip
                icon={Plus}
                label={text.addPlace}
                onPress={() => pick({ purpose: 'place', onPicked: save })}
              />
            )}
          </Inline>
        )}
      </Loaded>
    </Section>
  );
}
