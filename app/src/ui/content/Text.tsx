import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useEnlargement } from '../display';
import { type Ink, makeStyles, typeScale } from '../theme';

/** What is large already grows less, as in the systems' own apps, so that a word still fits a line. */
const MOST: Partial<Record<keyof typeof typeScale, number>> = { title: 1.6, display: 1.5 };

export interface Props extends TextProps {
  size?: keyof typeof typeScale;
  tone?: Ink;
  bold?: boolean;
  center?: boolean;
  /** Marks it as a heading of this level for screen readers. */
  heading?: 1 | 2;
}

export function Text({
  size = 'body',
  tone = 'text',
  bold,
  center,
  heading,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const most = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? MOST[size]);
  const scale = Math.min(useEnlargement(), most ?? Infinity);
  const { fontSize, lineHeight } = typeScale[size];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      maxFontSizeMultiplier={most}
      style={[
        styles.shrinking,
        styles[tone],
        bold && styles.bold,
        center && styles.center,
        styles[size],
        scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        style,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  ...typeScale,
  shrinking: { flexShrink: 1 },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  text: { color: colors.text },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
}));
