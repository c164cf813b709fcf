import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import type { MapContent } from '../../ports';
import { Text } from '../content/Text';
import { useIsLargeText } from '../content/useIsLargeText';
import { IsPartContext } from '../states/IsPartContext';
import { useAnnouncement } from '../states/useAnnouncement';
import { height, makeStyles, PANEL_WIDTH, radius, space } from '../theme';
import { BackButton, Banners, Page, TabActionsContext, useScreenInsets } from './chrome';
import { MapView } from './MapView';
import { HintedScroll } from './HintedScroll';
import { Inline } from './Stack';
import { useIsWide } from './useIsWide';

const SHEET_HEIGHTS = {
  most: { usual: '68%', largeText: '80%' },
  half: { usual: '52%', largeText: '60%' },
} as const;

interface Props {
  /** The sheet's heading. Screen readers hear it change, so a status belongs here. */
  title: string;
  map: MapContent;
  markers?: ReactNode;
  /** How much of a phone's screen the sheet may take. `half` is for working on the map itself. */
  sheet?: 'most' | 'half';
  /** Icon buttons over the map's top right corner. */
  actions?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A full-bleed map under a sheet, which on a wide screen is a panel at the side. */
export function MapScreen({
  title,
  map,
  markers,
  sheet = 'most',
  actions,
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useScreenInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const maxHeight = SHEET_HEIGHTS[sheet][useIsLargeText() ? 'largeText' : 'usual'];
  useAnnouncement(title);

  const inset = {
    top: top + space.md + height.touch,
    right: 0,
    bottom: isWide ? 0 : sheetHeight,
    left: isWide ? PANEL_WIDTH : 0,
  };
  // The map comes last and lies lowest, so that the keyboard and screen readers reach the sheet first.
  return (
    <Page title={title}>
      <Inline style={[styles.buttons, { top: top + space.md, left: inset.left + space.lg }]}>
        <BackButton />
      </Inline>
      <Inline style={[styles.buttons, { top: top + space.md, right: space.lg }]}>
        {actions}
        {use(TabActionsContext)}
      </Inline>
      <View
        style={[
          styles.surface,
          isWide ? [styles.panel, { paddingTop: top }] : [styles.sheet, { maxHeight }],
          { paddingBottom: bottom },
        ]}
        onLayout={({ nativeEvent }) =>
          setSheetHeight((last) => Math.round(nativeEvent.layout.height) || last)
        }
      >
        <HintedScroll tabIndex={0} contentContainerStyle={styles.content}>
          <Banners />
          <Text size="title" heading={1} aria-live="polite">
            {title}
          </Text>
          <IsPartContext value>{children}</IsPartContext>
        </HintedScroll>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <MapView {...map} inset={inset}>
        {markers}
      </MapView>
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  buttons: { position: 'absolute', zIndex: 2 },
  surface: { zIndex: 1, backgroundColor: colors.surface },
  sheet: {
    marginTop: 'auto',
    boxShadow: `0 0 24px ${colors.shadow}`,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  panel: { flex: 1, width: PANEL_WIDTH, boxShadow: `12px 0 16px -8px ${colors.shadow}` },
  content: { padding: space.lg, paddingTop: space.xl - space.xs, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
