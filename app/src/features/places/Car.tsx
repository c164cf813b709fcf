import { bearingBetween, metresBetween, type Point } from '@island-ride/core/places';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { useColors } from '../../ui';
import { placesText } from './text';

const SIZE = { width: 52, height: 52 };

/** A parked car's fixes wander by less than this, and must not spin it round. */
const TURN_AFTER_METRES = 20;

/** Degrees clockwise from north of the way that a point was last seen to move. */
function useHeading({ lat, lon }: Point): number {
  const point = { lat, lon };
  const [last, setLast] = useState({ point, heading: 0 });
  if (metresBetween(last.point, point) >= TURN_AFTER_METRES) {
    setLast({ point, heading: bearingBetween(last.point, point) });
  }
  return last.heading;
}

/** A taxi seen from above, which glides to each new fix and points where it is going. */
export function Car({ point }: { point: Point }): ReactNode {
  const { Marker } = useClient().ports.map;
  const colors = useColors();
  const { car } = useText(placesText).markers;
  const heading = useHeading(point);
  // Driver home lies under the trip's screen for the whole trip, where a glide would be wasted.
  const isInFront = useIsFocused();
  return (
    <Marker point={point} glides={isInFront}>
      <View accessible role="img" aria-label={car} style={SIZE}>
        <Svg {...SIZE} viewBox="-26 -26 52 52">
          <G transform={`rotate(${Math.round(heading)})`}>
            <Rect
              transform="translate(-14 -23)"
              width={28}
              height={46}
              rx={11}
              fill={colors.shadow}
            />
            <Rect
              transform="translate(-12 -21)"
              width={24}
              height={42}
              rx={9}
              fill={colors.surface}
            />
            <Rect transform="translate(-14 -9)" width={28} height={3} rx={1.5} fill={colors.text} />
            <Rect transform="translate(-10 -19)" width={20} height={38} rx={7} fill={colors.text} />
            <Path
              d="M-8-10q8-4 16 0l-1.5 6h-13zM-6.5 11h13l1 4q-7.5 2-15 0z"
              fill={colors.primarySoft}
            />
            <Rect
              transform="translate(-4.5 0)"
              width={9}
              height={4}
              rx={1.5}
              fill={colors.warningSoft}
            />
          </G>
        </Svg>
      </View>
    </Marker>
  );
}
