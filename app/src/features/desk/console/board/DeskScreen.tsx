import type { Fleet } from '@island-ride/core/desk';
import { type ReactNode, useMemo, useState } from 'react';
import { useRead } from '../../../../api';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import type { MapDot } from '../../../../ports';
import { Button, IconButton, MapScreen } from '../../../../ui';
import { SCREEN_ICONS } from '../DeskMenu';
import { deskText } from '../text';
import { useLiveReading } from '../useLiveReading';
import { DriverDialog } from './DriverDialog';
import { DOT_TONES, Legend } from './Legend';
import { RideBoard } from './RideBoard';
import { boardText } from './text';

const SHORTCUTS = ['ConsoleRides', 'ConsoleFigures', 'ConsoleClosures'] as const;

/** Riders come last, so that no car hides one. */
function dotsOf({ cars, waiting }: Fleet): MapDot[] {
  return [
    ...cars.map(({ state, ...car }) => ({ ...car, tone: DOT_TONES[state] })),
    ...waiting.map((pickup) => ({ ...pickup, tone: DOT_TONES.waiting })),
  ];
}

export function DeskScreen(): ReactNode {
  const navigator = useNavigator();
  const { screens } = useText(deskText);
  const text = useText(boardText);
  const { data: fleet } = useRead('desk.fleet', undefined, useLiveReading());
  const dots = useMemo(() => fleet && dotsOf(fleet), [fleet]);
  const [driverId, setDriverId] = useState<string | null>(null);

  function openDot(id: string): void {
    if (fleet?.waiting.some((ride) => ride.id === id)) navigator.navigate('Ride', { id });
    else setDriverId(id);
  }

  return (
    <MapScreen
      title={screens.Desk.title}
      sheet="half"
      map={{ label: text.map, focus: [], dots, onDotPress: openDot }}
      actions={SHORTCUTS.map((name) => (
        <IconButton
          key={name}
          icon={SCREEN_ICONS[name]}
          label={screens[name].title}
          onPress={() => navigator.navigate(name)}
        />
      ))}
      footer={
        <Button
          icon={SCREEN_ICONS.DeskBooking}
          label={screens.DeskBooking.title}
          onPress={() => navigator.navigate('DeskBooking')}
        />
      }
    >
      {fleet && <Legend fleet={fleet} />}
      <RideBoard />
      {driverId !== null && <DriverDialog id={driverId} onClose={() => setDriverId(null)} />}
    </MapScreen>
  );
}
