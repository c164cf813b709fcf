import type { RideDriver } from '@island-ride/core/rides';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../i18n';
import { Avatar, Icon, Inline, makeStyles, radius, Row, space, Text } from '../../../ui';
import { rideText } from './text';

export function DriverRow({ driver, detail }: { driver: RideDriver; detail?: string }): ReactNode {
  const text = useText(rideText);
  const average = driver.ratingAvg.toFixed(1);
  const unbrokenPlate = driver.vehiclePlate.replaceAll(' ', '\u00A0');
  const rating = driver.ratingCount > 0 && (
    <Inline gap="xs" accessible role="img" aria-label={text.rated(average)}>
      <Icon glyph={Star} tone="primary" size={18} filled />
      <Text bold>{average}</Text>
    </Inline>
  );
  return (
    <Row
      leading={<Avatar name={driver.fullName} />}
      title={driver.fullName}
      detail={detail ?? `${driver.vehicleMake} · ${unbrokenPlate}`}
      trailing={rating}
    />
  );
}

/** Drawn like the real thing, and large enough to match against a passing taxi. */
export function Plate({ plate }: { plate: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={useText(rideText).plate(plate)} style={styles.plate}>
      <Text size="display" center style={styles.characters}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: {
    flexGrow: 3,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.sm,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.warningSoft,
  },
  characters: { letterSpacing: 2 },
}));
