import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import { SubmitButton } from '../../../ui';
import { FlightField, useFlightForm } from '../scheduled/FlightField';
import { PickupTimeFields } from '../scheduled/PickupTimeFields';
import { usePickupTime } from '../scheduled/usePickupTime';
import type { Departure } from './draft';

interface Props {
  initial: Partial<Departure> | undefined;
  /** For a return trip, the earliest time that it can leave. */
  returnFrom?: (now: number) => Date;
  onDone: (departure: Departure) => void;
}

export function DepartureForm({ initial = {}, returnFrom, onDone }: Props): ReactNode {
  const common = useText(commonText);
  const time = usePickupTime(initial.pickupAt, returnFrom);
  const form = useFlightForm(initial.flightNumber);
  return (
    <>
      <PickupTimeFields time={time} />
      <FlightField form={form} />
      <SubmitButton
        worksOffline
        form={form}
        label={common.done}
        blockedBy={time.problem !== null}
        action={(flight) => onDone({ pickupAt: time.pickupAt, ...flight })}
      />
    </>
  );
}
