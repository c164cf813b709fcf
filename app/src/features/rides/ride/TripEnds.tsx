import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../i18n';
import { Icon, makeStyles, radius, space, Text, Touchable } from '../../../ui';
import { rideText } from './text';

export const ENDS = ['pickup', 'dropoff'] as const;
export type End = (typeof ENDS)[number];

interface Props {
  end: End;
  place: { address: string } | null;
  /** Small print under the address. */
  remark?: string;
  onPress?: () => void;
}

/** One end of a trip, with its half of the thread that joins it to the other. */
export function EndLine({ end, place, remark, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText(rideText);
  const address = place?.address ?? text.erased;
  const label = [`${text[end]}: ${address}`, remark].filter(Boolean).join(', ');
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.gap, end === 'dropoff' && styles.thread]} />
        <View style={[styles.mark, styles[end]]} />
        <View style={[styles.gap, end === 'pickup' && styles.thread]} />
      </View>
      <View style={styles.words}>
        <Text bold={end === 'dropoff'}>{address}</Text>
        {remark !== undefined && (
          <Text size="caption" tone="warning">
            {remark}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={[styles.line, styles.fill]}>
      {content}
      <Icon glyph={Pencil} tone="muted" size={18} />
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.line}>
      {content}
    </View>
  );
}

/** Where a ride starts and where it ends. */
export function TripEnds(trip: Record<End, Props['place']>): ReactNode {
  return (
    <View>
      {ENDS.map((end) => (
        <EndLine key={end} end={end} place={trip[end]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flexGrow: 1, flexShrink: 1 },
  rail: { alignSelf: 'stretch', alignItems: 'center', gap: 3 },
  gap: { flex: 1, width: 2 },
  thread: { backgroundColor: colors.inputBorder },
  mark: { width: 14, height: 14 },
  pickup: { borderRadius: radius.round, borderWidth: 4, borderColor: colors.primary },
  dropoff: { borderRadius: 3, backgroundColor: colors.text },
  words: { flex: 1, paddingVertical: space.xs },
}));
