import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { height } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. It should contain the words that are shown. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: labelled, large enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: height.touch, minHeight: height.touch },
  pressed: { opacity: 0.7 },
});
