import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../api';
import { useText } from '../i18n';
import { CountBadge, Icon, Logo, makeStyles, radius, space, Text, Touchable } from '../ui';
import type { Tab, TabName } from './feature';
import { TABS } from './features';
import { navigationText } from './text';

interface Props {
  current: string | undefined;
  onOpen: (name: TabName) => void;
  /** A rail down the side, for wide screens. */
  isRail?: boolean;
}

const NARROWEST_PHONE = 320;

const always = (): boolean => true;
const none = (): number => 0;

function TabButton({ tab, current, onOpen, isRail }: Props & { tab: Tab }): ReactNode {
  const { useIsShown = always, useBadge = none } = tab;
  const styles = useStyles();
  const label = useText(tab.label);
  const isShown = useIsShown(useUser());
  const count = useBadge();
  const room = useWindowDimensions().width / NARROWEST_PHONE;
  if (!isShown) return null;

  const isCurrent = tab.name === current;
  const tone = isCurrent ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      label={count > 0 ? `${count} ${label}` : label}
      aria-selected={isCurrent}
      onPress={() => onOpen(tab.name)}
      style={[styles.tab, !isRail && styles.shared]}
    >
      <View style={[styles.pill, isCurrent && styles.currentPill]}>
        <Icon glyph={tab.icon} tone={tone} />
        <CountBadge count={count} />
      </View>
      {/* Six labels share a phone's width, so they grow less than body text, as the system's do. */}
      <Text
        size="caption"
        tone={tone}
        bold={isCurrent}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.max(1, Math.min(1.3, room))}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar(props: Props): ReactNode {
  const styles = useStyles();
  const text = useText(navigationText);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={text.sections}
      style={
        props.isRail
          ? [styles.rail, { paddingTop: top + space.xl }]
          : [styles.bar, { paddingBottom: bottom }]
      }
    >
      {props.isRail && <Logo size={48} />}
      <View role="tablist" style={props.isRail ? styles.column : styles.row}>
        {TABS.map((tab) => (
          <TabButton key={tab.name} tab={tab} {...props} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  rail: {
    minWidth: 104,
    alignItems: 'center',
    gap: space.xl,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  row: { flexDirection: 'row' },
  column: { alignSelf: 'stretch', gap: space.sm, paddingHorizontal: space.sm },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm },
  shared: { flexGrow: 1, flexShrink: 1 },
  pill: {
    width: 48,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  currentPill: { backgroundColor: colors.primarySoft },
}));
