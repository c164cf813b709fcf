import type { Point } from '@island-ride/core/places';
import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { useText } from '../../i18n';
import type { MapContent } from '../../ports';
import { MapScreen } from '../../ui';
import { Car } from '../places';
import { dutyText } from './text';
import { useMyPosition } from './useMyPosition';

interface Props extends Omit<ComponentProps<typeof MapScreen>, 'map'> {
  /** Kept in view, together with the car. */
  stops: (Point | null | undefined)[];
  line?: MapContent['line'];
  hidesCar?: boolean;
}

/** A map screen that follows the driver's car. Its sheet is handed in, so a fix does not redraw that. */
export const DrivingMap = observer(function DrivingMap({
  stops,
  line,
  hidesCar,
  markers,
  ...screen
}: Props): ReactNode {
  const { map: label } = useText(dutyText);
  const car = useMyPosition();
  return (
    <MapScreen
      {...screen}
      map={{ label, line, focus: [car, ...stops].flatMap((point) => point ?? []) }}
      markers={
        <>
          {markers}
          {car && !hidesCar && <Car point={car} />}
        </>
      }
    />
  );
});
