import type { Ride } from '@island-ride/core/rides';
import { canReport } from '@island-ride/core/safety';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Button, type Glyph, IconButton, Inline } from '../../ui';
import { useCar } from '../rides';
import { EmergencyButton } from './emergency/EmergencyButton';
import { reportText } from './reporting/text';
import { ShareButton } from './sharing/ShareButton';

interface Props {
  ride: Ride;
}

function useReportButton(
  { id }: Ride,
  subject: 'ride' | 'chat',
): { icon: Glyph; label: string; onPress: () => void } {
  const navigator = useNavigator();
  const label = useText(reportText).title[subject];
  return {
    icon: Flag,
    label,
    onPress: () => navigator.navigate('Report', { id, subject }),
  };
}

export function LiveTripSafety({ ride }: Props): ReactNode {
  const report = useReportButton(ride, 'ride');
  const label = useText(reportText).report;
  return (
    <Inline wrap align="flex-end">
      <ShareButton ride={ride} />
      <Button kind="plain" size="compact" {...report} label={label} />
    </Inline>
  );
}

export function ChatSafety({ ride }: Props): ReactNode {
  const report = useReportButton(ride, 'chat');
  return canReport(ride) && <IconButton {...report} />;
}

export function EndedRideSafety({ ride }: Props): ReactNode {
  const report = useReportButton(ride, 'ride');
  if (!canReport(ride)) return null;
  return (
    <Inline wrap>
      <Button kind="secondary" size="compact" grow {...report} />
      <EmergencyButton ride={ride} />
    </Inline>
  );
}

export function DriverSafety({ ride }: Props): ReactNode {
  // Followed from here, so that the emergency screen has a position the moment it opens.
  useCar(ride);
  const report = useReportButton(ride, 'ride');
  return (
    <>
      {canReport(ride) && <IconButton {...report} />}
      <EmergencyButton ride={ride} />
    </>
  );
}
