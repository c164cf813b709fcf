import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../theme';
import { Text } from './Text';

/** Sits on the corner of its parent, whose label must give the count too. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text size="caption" tone="onPrimary" bold center allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 21,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
