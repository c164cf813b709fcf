import type { ChatMessage } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../../../i18n';
import { makeStyles, radius, space, Text } from '../../../ui';

interface Props {
  message: ChatMessage;
  sender: string;
  /** On the right and in colour, as one's own messages are. */
  isNear: boolean;
}

export function Bubble({ message, sender, isNear }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.message, isNear && styles.nearMessage]}>
      <View style={[styles.bubble, isNear ? styles.near : styles.far]}>
        <Text selectable tone={isNear ? 'onPrimary' : 'text'}>
          {message.text}
        </Text>
      </View>
      <Text size="caption" tone="muted">
        {sender} · {useDates().time(message.sentAt)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  message: { alignItems: 'flex-start', gap: space.xs, paddingBottom: space.md },
  nearMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  near: { borderBottomRightRadius: space.xs, backgroundColor: colors.primary },
  far: {
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
