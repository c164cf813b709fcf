import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Ink, typeScale, useColors } from '../theme';

export interface Props extends TextProps {
  size?: keyof typeof typeScale;
  tone?: Ink;
  bold?: boolean;
  center?: boolean;
  /** Marks it as a heading of this level for screen readers. */
  heading?: 1 | 2;
}

export function Text({
  size = 'body',
  tone = 'text',
  bold,
  center,
  heading,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        { color: colors[tone], flexShrink: 1 },
        bold && { fontWeight: '600' },
        center && { textAlign: 'center' },
        typeScale[size],
        style,
      ]}
    />
  );
}
