import { type ReactNode, use, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useClient } from '../../api';
import type { MapViewProps } from '../../ports';
import { Text } from '../content/Text';
import { useAnnouncement } from '../states/useAnnouncement';
import { height, makeStyles, radius, space } from '../theme';
import { BackButton, Banners, Page, TabActionsContext, useScreenInsets } from './chrome';
import { Inline } from './Stack';
import { useIsWide } from './useIsWide';

const PANEL_WIDTH = 375;

interface Props {
  /** The sheet's heading. Screen readers hear it change, so a status belongs here. */
  title: string;
  map: Omit<MapViewProps, 'inset' | 'children'>;
  markers?: ReactNode;
  /** Icon buttons over the map's top right corner. */
  actions?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A full-bleed map under a sheet, which on a wide screen is a panel at the side. */
export function MapScreen({ title, map, markers, actions, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const MapView = useClient().ports.map.View;
  const isWide = useIsWide();
  const { top, bottom } = useScreenInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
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
          isWide ? [styles.panel, { paddingTop: top }] : styles.sheet,
          { paddingBottom: bottom },
        ]}
        onLayout={({ nativeEvent }) =>
          setSheetHeight((last) => Math.round(nativeEvent.layout.height) || last)
        }
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Banners />
          <Text size="title" heading={1} aria-live="polite">
            {title}
          </Text>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <View style={StyleSheet.absoluteFill}>
        <MapView {...map} inset={inset}>
          {markers}
        </MapView>
      </View>
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  buttons: { position: 'absolute', zIndex: 2 },
  surface: { zIndex: 1, backgroundColor: colors.surface, boxShadow: `0 0 24px ${colors.shadow}` },
  sheet: {
    marginTop: 'auto',
    maxHeight: '68%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  panel: { flex: 1, width: PANEL_WIDTH },
  content: { padding: space.lg, paddingTop: space.xl - space.xs, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
