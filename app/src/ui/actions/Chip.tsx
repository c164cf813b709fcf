import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { type Glyph, WordIcon } from '../content/Icon';
import { Text } from '../content/Text';
import { makeStyles, radius, space } from '../theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  grow?: boolean;
}

export function Chip({ label, onPress, icon, role = 'button', checked, grow }: Props): ReactNode {
  const styles = useStyles();
  const glyph = checked ? Check : icon;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked, grow && styles.grow]}
    >
      {glyph && <WordIcon glyph={glyph} tone="primary" size={20} />}
      <Text size="small" tone={checked ? 'primary' : 'text'} bold center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    outlineOffset: 0,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  grow: { flexGrow: 1 },
}));
