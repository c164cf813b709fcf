import type { ReactNode } from 'react';
import { CountBadge } from '../content/CountBadge';
import { type Glyph, Icon } from '../content/Icon';
import { makeStyles, radius } from '../theme';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, count = 0, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={count > 0 ? `${label}, ${count}` : label}
      {...props}
      style={[styles.disc, props.disabled && styles.disabled]}
    >
      <Icon glyph={icon} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.4 },
}));
