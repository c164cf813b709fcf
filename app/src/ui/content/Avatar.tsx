import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../theme';
import { DISC_SIZE } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  if (useIsLargeText()) return null;
  const initials = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  return (
    <View aria-hidden style={styles.disc}>
      <Text tone="primary" bold allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
}));
