import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { Stack } from '../layout/Stack';
import { height as heights, radius, useColors } from '../theme';

export function Skeleton({
  rows = 4,
  height = heights.row,
}: {
  rows?: number;
  height?: number;
}): ReactNode {
  const backgroundColor = useColors().mutedSoft;
  const text = useText(commonText);
  return (
    <Stack gap="md" accessible role="progressbar" aria-label={text.loading}>
      {Array.from({ length: rows }, (_, index) => (
        <View
          key={index}
          style={{
            height,
            backgroundColor,
            borderRadius: radius.md,
            opacity: 1 - index / (rows + 1),
          }}
        />
      ))}
    </Stack>
  );
}
