import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../content/Icon';
import { Row } from '../content/Row';
import { makeStyles, radius } from '../theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. The system's own is too small a target in a browser. */
export function Toggle({ label, hint, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb}>{value && <Icon glyph={Check} tone="primary" size={16} />}</View>
    </View>
  );
  return (
    <Touchable role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <Row title={label} detail={hint} trailing={track} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 54, padding: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
