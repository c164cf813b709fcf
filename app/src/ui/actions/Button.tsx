import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, WordIcon } from '../content/Icon';
import { Text } from '../content/Text';
import { height, radius, space, useColors } from '../theme';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primarySoft', ink: 'primary' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  alarm: { fill: 'danger', ink: 'onPrimary' },
  plain: { fill: null, ink: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  /** `large` is for a driver, who reads at arm's length. */
  size?: 'compact' | 'regular' | 'large';
  /** Shares the width of an `Inline` with its neighbours. */
  grow?: boolean;
}

/** For what happens on the phone. Whatever writes to the server uses `ActionButton`. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  size = 'regular',
  grow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const look = LOOKS[kind];
  const ink = disabled ? 'muted' : look.ink;
  const fill = look.fill && colors[disabled ? 'mutedSoft' : look.fill];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      aria-busy={busy}
      style={[
        styles.button,
        styles[size],
        grow && styles.grow,
        fill !== null && { backgroundColor: fill },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <WordIcon glyph={icon} tone={ink} size={22} />
      )}
      <Text
        size={({ compact: 'small', regular: 'body', large: 'title' } as const)[size]}
        tone={ink}
        bold
        center
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { borderRadius: radius.sm, paddingHorizontal: space.md },
  regular: { minHeight: height.button },
  large: { minHeight: 72 },
  grow: { flexGrow: 1 },
});
