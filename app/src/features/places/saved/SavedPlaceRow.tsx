import type { SavedPlace } from '@island-ride/core/accounts';
import type { ReactNode } from 'react';
import { Row } from '../../../ui';
import { savedPlaceIcon } from '../icons';
import type { PickedPlace } from '../picking';
import { asPicked } from './savedPlaces';

interface Props {
  place: SavedPlace;
  onPicked: (place: PickedPlace) => void;
}

export function SavedPlaceRow({ place, onPicked }: Props): ReactNode {
  return (
    <Row
      icon={savedPlaceIcon(place.label)}
      title={place.label}
      detail={place.address}
      trailing={false}
      onPress={() => onPicked(asPicked(place))}
    />
  );
}
