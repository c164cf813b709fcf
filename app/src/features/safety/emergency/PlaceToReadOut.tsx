import { nameOfPoint, nearestPlace, whereabouts } from '@island-ride/core/places';
import { formatCoordinates, type Whereabouts } from '@island-ride/core/safety';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useLanguage, useText } from '../../../i18n';
import { Stack, Text } from '../../../ui';
import { emergencyText } from './text';

export function PlaceToReadOut({ at }: { at: Whereabouts }): ReactNode {
  const text = useText(emergencyText);
  const places = useClient().ports.geocoder.places();
  return (
    <Stack gap="xs">
      <Text size="caption" tone="muted">
        {text.source[at.source]}
      </Text>
      <Text size="title">{nameOfPoint(at, useLanguage(), places)}</Text>
      <Text>{whereabouts(nearestPlace(at, places))}</Text>
      <Text size="title" selectable>
        {formatCoordinates(at)}
      </Text>
    </Stack>
  );
}
