import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one below another. */
export function Stack({ gap = 'lg', align, grow, style, ...props }: Props): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align },
        grow && { flex: 1 },
        style,
      ]}
    />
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
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap', maxWidth: '100%' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
