import { OFFER_TIME } from '@island-ride/core/rides';
import { millis, SECOND } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useNow } from '../../../api';
import { useText } from '../../../i18n';
import { Text, useColors, useFontScale } from '../../../ui';
import { offerText } from './text';

const SIZE = 88;
const STROKE = 8;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const LAST_MOMENTS = 5 * SECOND;

export function CountdownRing({ until }: { until: string }): ReactNode {
  const colors = useColors();
  const text = useText(offerText);
  const left = Math.min(Math.max(millis(until) - useNow(SECOND / 10), 0), OFFER_TIME);
  const seconds = Math.ceil(left / SECOND);
  const tone = left > LAST_MOMENTS ? 'primary' : 'danger';
  // The digits are twice the size of body text, so they grow only once that would overtake them.
  const scale = Math.max(1, useFontScale() / 2);
  const size = { width: SIZE * scale, height: SIZE * scale };
  return (
    <View
      accessible
      role="timer"
      aria-label={text.secondsLeft(seconds)}
      style={[styles.ring, size]}
    >
      <Svg {...size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.drawing}>
        <Circle {...RING} stroke={colors[`${tone}Soft`]} />
        <Circle
          {...RING}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - left / OFFER_TIME)}
        />
      </Svg>
      <Text size="display" tone={tone} maxFontSizeMultiplier={scale} style={styles.digits}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
