import { Icon, makeStyles, space, Text, Touchable } from '@island-ride/app/src/ui';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mail from 'lucide-react-native/icons/mail';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Demo } from './demo';
import { spotAt } from './spots';

/** What matters now: the code while signing in, then the newest push, or else where the GPS is. */
const Headline = observer(function Headline({ demo }: { demo: Demo }): ReactNode {
  const styles = useStyles();
  const { token, code } = demo.state;
  const [push] = demo.tray.pushes;
  if (push) {
    return (
      <Touchable
        label={`Open push: ${push.title}`}
        onPress={() => demo.tray.tap(push)}
        style={styles.item}
      >
        <Icon glyph={Bell} tone="primary" size={18} />
        <Text size="caption" tone="primary" bold numberOfLines={1}>
          {push.title}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.item}>
      <Icon glyph={token ? LocateFixed : Mail} tone="muted" size={18} />
      {!token && code && (
        <Text bold selectable style={styles.code}>
          {code.code}
        </Text>
      )}
      <Text size="caption" tone="muted" numberOfLines={1}>
        {token && `GPS: ${spotAt(demo.gps.point)?.name ?? 'On the road'}`}
        {!token && (code ? `for ${code.email}` : 'Your code will show here')}
      </Text>
    </View>
  );
});

export function DemoBar({
  demo,
  isOpen,
  onToggle,
}: {
  demo: Demo;
  isOpen: boolean;
  onToggle: () => void;
}): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="region" aria-label="Demo bar" style={[styles.bar, { paddingTop: top }]}>
      <View aria-live="polite" style={styles.headline}>
        <Headline demo={demo} />
      </View>
      <Touchable label="Demo panel" aria-expanded={isOpen} onPress={onToggle} style={styles.item}>
        <Text size="caption" bold>
          Demo panel
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.mutedSoft,
  },
  headline: { flex: 1 },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  code: { flexShrink: 0, letterSpacing: 1 },
}));
