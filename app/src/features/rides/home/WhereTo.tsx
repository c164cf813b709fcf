import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useText } from '../../../i18n';
import { Icon, makeStyles, radius, space, Text, Touchable, useColors } from '../../../ui';
import { homeText } from './text';

export function WhereTo({
  isLocating,
  onPress,
}: {
  isLocating: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const text = useText(homeText);
  const label = isLocating ? text.locating : text.whereTo;
  return (
    <Touchable
      label={label}
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={onPress}
      style={styles.field}
    >
      <Icon glyph={Search} tone="onPrimary" size={26} />
      <Text size="title" tone="onPrimary" style={styles.words}>
        {label}
      </Text>
      {isLocating ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon glyph={ArrowRight} tone="onPrimary" />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  words: { flex: 1 },
}));
