import { translated } from '@island-ride/core/language';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../i18n';
import { Icon, makeStyles, radius, space, Text } from '../../../ui';

const SIZE = 36;
const WIDTH = 260;

const sightText = translated({
  en: { hint: 'Arrow keys move the map, + and − zoom, and Enter picks this spot.' },
  es: { hint: 'Las flechas mueven el mapa, + y − cambian el zoom e Intro elige este punto.' },
});

/** Shows someone without a pointer which spot Enter will press. */
export function KeyboardSight({ at: [x, y] }: { at: [x: number, y: number] }): ReactNode {
  const styles = useStyles();
  const { hint } = useText(sightText);
  return (
    <View style={[styles.sight, { left: x - WIDTH / 2, top: y - SIZE / 2 }]}>
      <Icon glyph={Crosshair} size={SIZE} />
      <Text role="alert" size="caption" center style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sight: {
    position: 'absolute',
    width: WIDTH,
    alignItems: 'center',
    gap: space.xl,
    pointerEvents: 'none',
  },
  hint: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.surface },
}));
