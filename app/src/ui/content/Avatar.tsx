import type { ReactNode } from 'react';
import { View } from 'react-native';
import { height, makeStyles, radius } from '../theme';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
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
    width: height.touch,
    height: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
}));
