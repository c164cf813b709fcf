import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, type Tone, useColors } from '../theme';
import { type Glyph, WordIcon } from './Icon';
import { Text } from './Text';

export interface StatusLook {
  icon: Glyph;
  tone: Tone;
}

/** A status is always a word and an icon, never a colour alone. */
export function Status({ label, icon, tone }: StatusLook & { label: string }): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.sm,
        backgroundColor,
      }}
    >
      <WordIcon glyph={icon} tone={tone} size={16} />
      <Text size="caption" tone={tone} bold>
        {label}
      </Text>
    </View>
  );
}
