import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useEnlargement } from '../display';
import { height, makeStyles, radius, space, typeScale, useColors } from '../theme';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box. In a form, use `TextField`. */
export function Input({ label, invalid, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const fontSize = typeScale.body.fontSize * useEnlargement();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      {...props}
      style={[
        styles.input,
        { fontSize },
        props.multiline && styles.multiline,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    minHeight: height.button,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  multiline: {
    minHeight: 2 * height.touch,
    textAlignVertical: 'top',
    // It grows with its text, as it does on a phone.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
