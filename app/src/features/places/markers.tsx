import type { Point } from '@island-ride/core/places';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { type Glyph, useColors } from '../../ui';
import { useHere } from './here';
import { placesText } from './text';

const TEARDROP = 'M20 47C15 39 3 31 3 19a17 17 0 0 1 34 0c0 12-12 20-17 28z';

interface PinProps {
  point: Point;
  label: string;
  fill: 'primary' | 'text';
  glyph?: Glyph;
}

const Pin = memo(function Pin({ point, label, fill, glyph: Drawing }: PinProps): ReactNode {
  const { Marker } = useClient().ports.map;
  const colors = useColors();
  return (
    <Marker point={point} anchor="bottom">
      <View accessible role="img" aria-label={label} style={styles.pin}>
        <Svg {...styles.pin}>
          <Ellipse cx={20} cy={47} rx={7} ry={3} fill={colors.shadow} />
          <Path d={TEARDROP} fill={colors[fill]} stroke={colors.surface} strokeWidth={2.5} />
          {!Drawing && <Circle cx={20} cy={19} r={6} fill={colors.surface} />}
        </Svg>
        <View style={styles.glyph}>
          {Drawing && <Drawing size={18} color={colors.surface} strokeWidth={2.5} />}
        </View>
      </View>
    </Marker>
  );
});

export function PickupMarker({ point }: { point: Point }): ReactNode {
  const { pickup } = useText(placesText).markers;
  return <Pin point={point} label={pickup} fill="primary" glyph={UserRound} />;
}

export function DropoffMarker({ point }: { point: Point }): ReactNode {
  const { dropoff } = useText(placesText).markers;
  return <Pin point={point} label={dropoff} fill="text" glyph={Flag} />;
}

export function PlaceMarker({ point }: { point: Point }): ReactNode {
  return <Pin point={point} label={useText(placesText).markers.place} fill="primary" />;
}

/** The device's own position, where it is known. */
export const MeMarker = observer(function MeMarker(): ReactNode {
  const { Marker } = useClient().ports.map;
  const { point } = useHere();
  const colors = useColors();
  const { me } = useText(placesText).markers;
  if (!point) return null;
  return (
    <Marker point={point}>
      <View accessible role="img" aria-label={me} style={styles.me}>
        <Svg {...styles.me}>
          <Circle cx={22} cy={22} r={22} fill={colors.primary} opacity={0.2} />
          <Circle cx={22} cy={22} r={11} fill={colors.surface} />
          <Circle cx={22} cy={22} r={8} fill={colors.primary} />
        </Svg>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  pin: { width: 40, height: 50 },
  glyph: { position: 'absolute', top: 10, left: 11 },
  me: { width: 44, height: 44 },
});
