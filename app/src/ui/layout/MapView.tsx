import { translated } from '@island-ride/core/language';
import { useFocusEffect } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient, useRead } from '../../api';
import { useText } from '../../i18n';
import type { MapArea, MapCamera, MapContent, MapViewProps } from '../../ports';
import { IconButton } from '../actions/IconButton';
import { Text } from '../content/Text';
import { makeStyles, radius, space } from '../theme';

const DATA_CREDIT = '© OpenStreetMap contributors';
const BUILT_IN = { styleUrl: null, hasStreets: false };
const NO_INSET = { top: 0, right: 0, bottom: 0, left: 0 };

const mapText = translated({
  en: { recentre: 'Recentre the map', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  es: { recentre: 'Volver a centrar el mapa', zoomIn: 'Acercar', zoomOut: 'Alejar' },
});

/** A marker and not a map label, since an outside tile source may not have our typeface. */
function AreaName({ name, ring }: MapArea): ReactNode {
  const styles = useStyles();
  const { Marker } = useClient().ports.map;
  if (!name || ring.length < 3) return null;
  const middleOf = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const lon = middleOf(ring.map((corner) => corner[0]));
  const lat = middleOf(ring.map((corner) => corner[1]));
  return (
    <Marker point={{ lat, lon }}>
      <View aria-hidden style={styles.tag}>
        <Text size="fine" bold numberOfLines={1} allowFontScaling={false}>
          {name}
        </Text>
      </View>
    </Marker>
  );
}

type Props = MapContent & Partial<Pick<MapViewProps, 'inset' | 'isInteractive' | 'children'>>;

/** A map that fills its parent. Once it is panned, it stays put until it is recentred or left. */
export const MapView = observer(function MapView({
  inset = NO_INSET,
  isInteractive = true,
  ...content
}: Props): ReactNode {
  const styles = useStyles();
  const text = useText(mapText);
  const { map, geocoder } = useClient().ports;
  const source = useRead('places.map', undefined, { keep: true, steady: true }).data ?? BUILT_IN;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [credit, setCredit] = useState('');
  const [isFollowing, setFollowing] = useState(true);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  useFocusEffect(useCallback(() => () => setFollowing(true), []));

  function zoomBy(levels: number): void {
    setFollowing(false);
    camera?.zoomBy(levels);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A browser gives a screen that lies under another no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <map.View
        {...content}
        source={source}
        places={geocoder.places()}
        camera={setCamera}
        size={size}
        inset={inset}
        isInteractive={isInteractive}
        isFollowing={isFollowing}
        onPan={() => setFollowing(false)}
        onCredit={setCredit}
      >
        {content.areas?.map((area) => (
          <AreaName key={area.id} {...area} />
        ))}
        {content.children}
      </map.View>
      <View style={[styles.foot, { bottom: inset.bottom, left: inset.left, right: inset.right }]}>
        {/* Any larger, and it would cover the pins in the strip of map that large text leaves. */}
        <View role="note" style={styles.tag}>
          <Text size="fine" tone="muted" allowFontScaling={false}>
            {credit || DATA_CREDIT}
          </Text>
        </View>
        <View style={styles.buttons}>
          {!isFollowing && (
            <IconButton
              icon={LocateFixed}
              label={text.recentre}
              onPress={() => setFollowing(true)}
            />
          )}
          {camera && (content.onPress ?? content.onDotPress) && (
            <>
              <IconButton icon={Plus} label={text.zoomIn} onPress={() => zoomBy(1)} />
              <IconButton icon={Minus} label={text.zoomOut} onPress={() => zoomBy(-1)} />
            </>
          )}
        </View>
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  foot: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  buttons: { gap: space.sm, pointerEvents: 'box-none' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
