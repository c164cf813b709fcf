import type { SavedPlace } from '@island-ride/core/accounts';
import { MAX_ADDRESS_LENGTH } from '@island-ride/core/store';
import type { ReactNode } from 'react';
import { Chip, Inline } from '../../../ui';
import { savedPlaceIcon, useSavedPlaces } from '../../places';
import { useCart } from './cart';

/** The note for the driver is the landmark that a delivery needs too. */
function directionsTo({ address, note }: SavedPlace): string {
  const directions = note ? `${address}, ${note}` : address;
  return Array.from(directions).slice(0, MAX_ADDRESS_LENGTH).join('');
}

export function SavedAddresses(): ReactNode {
  const cart = useCart();
  const places = useSavedPlaces();
  if (places.length === 0) return null;
  return (
    <Inline wrap>
      {places.map((place) => (
        <Chip
          key={place.id}
          icon={savedPlaceIcon(place.label)}
          label={place.label}
          onPress={() => cart.change({ address: directionsTo(place) })}
        />
      ))}
    </Inline>
  );
}
