import type { Fleet } from '@island-ride/core/desk';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../../i18n';
import { Inline, radius, space, Text, useColors } from '../../../../ui';
import { boardText } from './text';

export const DOT_TONES = {
  free: 'primary',
  busy: 'muted',
  silent: 'danger',
  waiting: 'warning',
} as const;

const KINDS = Object.keys(DOT_TONES) as (keyof typeof DOT_TONES)[];

/** What the dots mean, and how many there are of each. */
export function Legend({ fleet: { cars, waiting } }: { fleet: Fleet }): ReactNode {
  const colors = useColors();
  const text = useText(boardText);
  return (
    <Inline wrap gap="lg" style={{ rowGap: space.xs }}>
      {KINDS.map((kind) => {
        const { length } =
          kind === 'waiting' ? waiting : cars.filter(({ state }) => state === kind);
        const borderColor = colors[DOT_TONES[kind]];
        return (
          <Inline key={kind} gap="xs">
            <View
              style={{
                width: space.md,
                height: space.md,
                borderRadius: radius.round,
                borderWidth: 3,
                borderColor,
                backgroundColor: kind === 'waiting' ? colors.surface : borderColor,
              }}
            />
            <Text size="caption">{`${text.dots[kind]}: ${length}`}</Text>
          </Inline>
        );
      })}
    </Inline>
  );
}
