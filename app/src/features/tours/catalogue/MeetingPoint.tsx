import { meetingPoint, type TourBooking } from '@island-ride/core/tours';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Row, Section, useDirections } from '../../../ui';
import { InlineMap, PlaceMarker } from '../../places';
import { toursText } from '../text';

export function MeetingPoint({ tour }: Pick<TourBooking, 'tour'>): ReactNode {
  const text = useText(toursText);
  const openDirections = useDirections();
  const place = meetingPoint(tour);
  return (
    <Section title={text.meetingPoint}>
      <InlineMap label={`${text.meetingPoint}: ${place.address}`} focus={[place]}>
        <PlaceMarker point={place} />
      </InlineMap>
      <Row
        icon={MapPin}
        title={place.address}
        detail={text.directions}
        onPress={() => openDirections(place)}
      />
    </Section>
  );
}
