import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type Ink, radius, type Tone, useColors } from '../theme';
import { useIsLargeText } from './useIsLargeText';

export type Glyph = LucideIcon;

export const DISC_SIZE = 44;

/** Decoration. The words or the label beside it carry the meaning. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  tone = 'text',
  size = 24,
  filled,
}: {
  glyph: Glyph;
  tone?: Ink;
  size?: number;
  filled?: boolean;
}): ReactNode {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing color={color} size={size} fill={filled ? color : 'none'} />
    </View>
  );
});

/** An icon in a line of words, which would be a speck beside large text. */
export function WordIcon(props: { glyph: Glyph; tone: Ink; size: number }): ReactNode {
  return <Icon {...props} size={useIsLargeText() ? props.size + 8 : props.size} />;
}

export function IconDisc({
  glyph,
  tone = 'primary',
  size = DISC_SIZE,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View style={{ padding: size / 4, borderRadius: radius.round, backgroundColor }}>
      <Icon glyph={glyph} tone={tone} size={size / 2} />
    </View>
  );
}
