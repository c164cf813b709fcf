import type { Tour } from '@island-ride/core/tours';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import { Button, Stack, Text } from '../../../ui';
import { Photo } from '../../photos';
import { TOUR_PHOTO } from '../looks';
import { toursText } from '../text';
import { TourHeading } from './TourHeading';

/** A longer description would push the dates off a phone's screen. */
const SHORT_DESCRIPTION = 260;

export function TourStory({ tour }: { tour: Tour }): ReactNode {
  const text = useText(toursText);
  const [isFolded, setFolded] = useState(tour.description.length > SHORT_DESCRIPTION);
  return (
    <Stack gap="md">
      <Photo {...TOUR_PHOTO} url={tour.photoUrl} size="large" rounded />
      <TourHeading tour={tour} large />
      <Text size="small" numberOfLines={isFolded ? 4 : undefined}>
        {tour.description}
      </Text>
      {isFolded && (
        <Button
          kind="plain"
          size="compact"
          label={text.readMore}
          onPress={() => setFolded(false)}
        />
      )}
    </Stack>
  );
}
