import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline } from '../layout/Stack';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** A line of a receipt: what it is on the left, and its value on the right. */
export function Fact({
  label,
  strong,
  children,
}: {
  label: string;
  strong?: boolean;
  children: ReactNode;
}): ReactNode {
  const size = strong ? 'body' : 'small';
  // Most large values drop to the next line, and are easier to follow straight under their label.
  const isRight = !useIsLargeText();
  return (
    <Inline wrap spread style={{ rowGap: 0 }}>
      <Text size={size} tone={strong ? 'text' : 'muted'} bold={strong}>
        {label}
      </Text>
      <View style={{ marginLeft: isRight ? 'auto' : 0, maxWidth: '100%' }}>
        {typeof children === 'object' ? (
          children
        ) : (
          <Text size={size} bold={strong} style={isRight && { textAlign: 'right' }}>
            {children}
          </Text>
        )}
      </View>
    </Inline>
  );
}
