import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { makeStyles, radius, space } from '../theme';

type Props = {
  /** `rows` for a list of `Row`s, and `none` for a picture that reaches the edges. */
  padding?: 'content' | 'rows' | 'none';
  children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ padding = 'content', children, ...press }: Props): ReactNode {
  const styles = useStyles();
  const style = [styles.card, styles[padding]];
  if (!press.onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable {...press} style={style}>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { padding: space.lg, gap: space.md },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  none: { overflow: 'hidden' },
}));
