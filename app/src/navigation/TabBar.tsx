import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../api';
import { useLanguage, useText } from '../i18n';
import {
  CountBadge,
  Icon,
  Logo,
  makeStyles,
  radius,
  scaleToFit,
  space,
  Text,
  Touchable,
  typeScale,
} from '../ui';
import type { Tab, TabName } from './feature';
import { TABS } from './features';
import { navigationText } from './text';

interface Props {
  current: string | undefined;
  onOpen: (name: TabName) => void;
  /** A rail down the side, for wide screens. */
  isRail?: boolean;
}

interface LabelSize {
  size: 'caption' | 'fine';
  maxFontSizeMultiplier?: number;
}

const PILL_WIDTH = 48;

const none = (): number => 0;

/** In a bar the labels share one line, so they grow only until they fill it. */
function sizeInBar(labels: string[], width: number): LabelSize {
  const room = width - (labels.length + 1) * space.sm;
  if (room / labels.length < PILL_WIDTH) return { size: 'fine', maxFontSizeMultiplier: 1 };
  const most = scaleToFit(labels.join(''), typeScale.caption.fontSize, room);
  return { size: 'caption', maxFontSizeMultiplier: Math.max(1, most) };
}

function TabButton({
  tab,
  labelSize,
  current,
  onOpen,
  isRail,
}: Props & { tab: Tab; labelSize: LabelSize }): ReactNode {
  const { useBadge = none } = tab;
  const styles = useStyles();
  const label = useText(tab.label);
  const count = useBadge();
  const isCurrent = tab.name === current;
  const tone = isCurrent ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      label={count > 0 ? `${count} ${label}` : label}
      aria-selected={isCurrent}
      // At the largest text sizes, iOS shows a tab that is held in the middle of the screen.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onOpen(tab.name)}
      style={[styles.tab, !isRail && styles.shared]}
    >
      <View style={[styles.pill, isCurrent && styles.currentPill]}>
        <Icon glyph={tab.icon} tone={tone} />
        <CountBadge count={count} />
      </View>
      <Text {...labelSize} tone={tone} bold={isCurrent} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar(props: Props): ReactNode {
  const styles = useStyles();
  const text = useText(navigationText);
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const language = useLanguage();
  const user = useUser();
  // The list never changes, so its hooks run in the same order every time.
  const tabs = TABS.filter((tab) => tab.useIsShown?.(user) ?? true);
  const labels = tabs.map(({ label }) => label[language]);
  const labelSize: LabelSize = props.isRail ? { size: 'caption' } : sizeInBar(labels, width);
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
        {tabs.map((tab) => (
          <TabButton key={tab.name} tab={tab} labelSize={labelSize} {...props} />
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
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  column: { alignSelf: 'stretch', gap: space.sm, paddingHorizontal: space.sm },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm },
  shared: { flexGrow: 1, flexShrink: 1 },
  pill: {
    width: PILL_WIDTH,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  currentPill: { backgroundColor: colors.primarySoft },
}));
