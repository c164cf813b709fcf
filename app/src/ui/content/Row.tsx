import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { height, space, type Tone } from '../theme';
import { type Glyph, Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. In a row that can be pressed, it must not be a control itself. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, detail, icon, tone, leading, trailing, onPress }: Props): ReactNode {
  const hasRoom = !useIsLargeText();
  const content = (
    <>
      {icon ? hasRoom && <IconDisc glyph={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {Boolean(detail) && (
          <Text size="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon glyph={ChevronRight} tone="muted" size={20} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: height.row,
    paddingVertical: space.sm,
    outlineOffset: 0,
  },
  words: { flex: 1 },
});
