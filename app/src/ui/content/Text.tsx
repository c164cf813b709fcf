import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, useWindowDimensions } from 'react-native';
import { useEnlargement, useFontScale } from '../display';
import { type Ink, makeStyles, PANEL_WIDTH, space, typeScale } from '../theme';
import { scaleToFit } from './scaleToFit';

export interface Props extends TextProps {
  size?: keyof typeof typeScale;
  tone?: Ink;
  bold?: boolean;
  center?: boolean;
  /** Marks it as a heading of this level for screen readers. */
  heading?: 1 | 2;
}

function Words({
  size = 'body',
  tone = 'text',
  bold,
  center,
  heading,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const most = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const scale = Math.min(useEnlargement(), most ?? Infinity);
  const { fontSize, lineHeight } = typeScale[size];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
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

/** A title or a fare grows until its longest word fills a line, and always keeps up with the body. */
function Headline(props: Props & { size: 'title' | 'display' }): ReactNode {
  const { fontSize } = typeScale[props.size];
  const line = Math.min(useWindowDimensions().width, PANEL_WIDTH) - 2 * space.xxl;
  const words = [props.children]
    .flat()
    .flatMap((part) => (typeof part === 'string' ? part.split(' ') : []));
  const fitting = Math.min(...words.map((word) => scaleToFit(word, fontSize, line)));
  const likeBody = (typeScale.body.fontSize * useFontScale()) / fontSize;
  const most = Math.max(1, fitting, likeBody);
  return <Words maxFontSizeMultiplier={Number.isFinite(most) ? most : undefined} {...props} />;
}

export const Text = memo(function Text({ size, ...props }: Props): ReactNode {
  if (size === 'title' || size === 'display') return <Headline size={size} {...props} />;
  return <Words size={size} {...props} />;
});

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
