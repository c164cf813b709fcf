import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: keyof typeof alignments;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one below another. */
export function Stack({ gap = 'lg', align, grow, style, ...props }: Props): ReactNode {
  return (
    <View {...props} style={[gaps[gap], align && alignments[align], grow && styles.grow, style]} />
  );
}

/** Children side by side. `wrap` lets them break onto more lines, as large text needs. */
export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Stack
      gap={gap}
      align={align}
      {...props}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

// In a browser these become classes, where a style written in place is compiled at every render.
const gaps = StyleSheet.create<Record<string, ViewStyle>>(
  Object.fromEntries(
    Object.entries({ ...space, none: 0 }).map(([name, gap]) => [
      name,
      { rowGap: gap, columnGap: gap },
    ]),
  ),
);

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});
