import { type KnownPlace, whereabouts } from '@island-ride/core/places';
import type { ReactNode } from 'react';
import { type Glyph, Row } from '../../ui';
import { KIND_ICONS } from './icons';
import type { PickedPlace } from './picking';
import { useRecents } from './recents';

type OnPicked = (place: PickedPlace) => void;

/** Picks a place of the gazetteer, and remembers it among the recent ones. */
export function usePickKnown(onPicked: OnPicked): (place: KnownPlace) => void {
  const recents = useRecents();
  return ({ id, name, lat, lon, approximate }) => {
    void recents.add(id);
    onPicked({ lat, lon, address: name, approximate });
  };
}

export function KnownPlaceRow({
  place,
  icon = KIND_ICONS[place.kind],
  onPicked,
}: {
  place: KnownPlace;
  icon?: Glyph;
  onPicked: OnPicked;
}): ReactNode {
  const pick = usePickKnown(onPicked);
  return (
    <Row
      icon={icon}
      tone="muted"
      title={place.name}
      detail={whereabouts(place)}
      trailing={false}
      onPress={() => pick(place)}
    />
  );
}
