import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline } from '../layout/Stack';
import { Text } from './Text';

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
  return (
    <Inline wrap spread style={{ rowGap: 0 }}>
      <Text size={size} tone={strong ? 'text' : 'muted'} bold={strong}>
        {label}
      </Text>
      <View style={{ marginLeft: 'auto', maxWidth: '100%' }}>
        {typeof children === 'object' ? (
          children
        ) : (
          <Text size={size} bold={strong} style={{ textAlign: 'right' }}>
            {children}
          </Text>
        )}
      </View>
    </Inline>
  );
}
