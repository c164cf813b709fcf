import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../i18n';
import { Icon, makeStyles, radius, space, Text, Touchable } from '../../../ui';
import { rideText } from './text';

export type End = 'pickup' | 'dropoff';

interface Props extends Record<End, { address: string } | null> {
  /** Makes each end a button. */
  onChange?: (end: End) => void;
}

function EndLine({ end, ...trip }: Props & { end: End }): ReactNode {
  const styles = useStyles();
  const text = useText(rideText);
  const { onChange } = trip;
  const address = trip[end]?.address ?? text.erased;
  const label = `${text[end]}: ${address}`;
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.gap, end === 'dropoff' && styles.thread]} />
        <View style={[styles.mark, styles[end]]} />
        <View style={[styles.gap, end === 'pickup' && styles.thread]} />
      </View>
      <Text bold={end === 'dropoff'} style={styles.address}>
        {address}
      </Text>
    </>
  );
  return onChange ? (
    <Touchable label={label} onPress={() => onChange(end)} style={styles.line}>
      {content}
      <Icon glyph={Pencil} tone="muted" size={18} />
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.line}>
      {content}
    </View>
  );
}

/** Where a ride starts and where it ends, joined by a thread. */
export function TripEnds(trip: Props): ReactNode {
  return (
    <View>
      <EndLine {...trip} end="pickup" />
      <EndLine {...trip} end="dropoff" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rail: { alignSelf: 'stretch', alignItems: 'center', gap: 3 },
  gap: { flex: 1, width: 2 },
  thread: { backgroundColor: colors.inputBorder },
  mark: { width: 14, height: 14 },
  pickup: { borderRadius: radius.round, borderWidth: 4, borderColor: colors.primary },
  dropoff: { borderRadius: 3, backgroundColor: colors.text },
  address: { flex: 1, paddingVertical: space.xs },
}));
