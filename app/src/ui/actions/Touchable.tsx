import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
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

/** react-native-web lets Space press only a button, and not a radio, switch, checkbox or tab. */
function pressedBySpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat && !event.currentTarget.ariaDisabled) onPress();
    },
  };
}

/** The base of everything tappable: labelled, large enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && pressedBySpace(onPress))}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  // Without a gap, a browser's focus ring is lost against a dark button.
  target: { minWidth: height.touch, minHeight: height.touch, outlineOffset: 3 },
  pressed: { opacity: 0.7 },
});
