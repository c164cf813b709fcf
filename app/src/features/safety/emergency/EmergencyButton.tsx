import type { Ride } from '@island-ride/core/rides';
import { offersEmergency } from '@island-ride/core/safety';
import { MINUTE } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { useNow } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { makeStyles, radius, space, Text, Touchable } from '../../../ui';
import { emergencyText } from './text';

/** It only opens a screen, so a tap in a pocket calls nobody, and a real call is one tap more. */
export function EmergencyButton({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const text = useText(emergencyText);
  const navigator = useNavigator();
  if (!offersEmergency(ride, useNow(MINUTE))) return null;
  return (
    <Touchable
      label={text.button}
      onPress={() => navigator.navigate('Emergency', { id: ride.id })}
      style={styles.button}
    >
      <Text size="small" tone="onPrimary" bold>
        {text.sos}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
