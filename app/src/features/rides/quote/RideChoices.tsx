import { earliestReturn } from '@island-ride/core/rides';
import { memo, type ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Inline, Stack } from '../../../ui';
import { DepartureForm } from './DepartureForm';
import { noteOf, type RideDraft, useDrafts } from './draft';
import { Option } from './Option';
import { PassengerForm } from './PassengerForm';
import { PaymentAndNote } from './PaymentAndNote';
import { quoteText } from './text';

interface Props {
  draft: RideDraft;
  /** How long the trip takes. A return can be offered only once that is known. */
  durationMin?: number;
}

const WhenAndWho = memo(function WhenAndWho({
  pickupAt,
  flightNumber,
  returnTrip,
  passenger,
  durationMin,
}: Partial<RideDraft> & Pick<Props, 'durationMin'>): ReactNode {
  const text = useText(quoteText);
  const { dayAndTime } = useDates();
  return (
    <Inline wrap align="stretch">
      <Option
        words={text.when}
        value={pickupAt && dayAndTime(pickupAt)}
        cleared={{ pickupAt: undefined, flightNumber: undefined }}
      >
        {(apply) => <DepartureForm initial={{ pickupAt, flightNumber }} onDone={apply} />}
      </Option>
      {durationMin !== undefined && (
        <Option
          words={text.back}
          value={returnTrip && dayAndTime(returnTrip.pickupAt)}
          cleared={{ returnTrip: undefined }}
        >
          {(apply) => (
            <DepartureForm
              initial={returnTrip}
              returnFrom={(now) => earliestReturn({ pickupAt, durationMin }, now)}
              onDone={(departure) => apply({ returnTrip: departure })}
            />
          )}
        </Option>
      )}
      <Option words={text.who} value={passenger?.fullName} cleared={{ passenger: undefined }}>
        {(apply) => (
          <PassengerForm initial={passenger} onDone={(person) => apply({ passenger: person })} />
        )}
      </Option>
    </Inline>
  );
});

/** All but a ride's ends and its count. Each starts at the usual answer, so none needs a tap. */
export function RideChoices({ draft, durationMin }: Props): ReactNode {
  const drafts = useDrafts();
  const { pickupAt, flightNumber, returnTrip, passenger } = draft;
  return (
    <Stack gap="sm">
      <WhenAndWho {...{ pickupAt, flightNumber, returnTrip, passenger, durationMin }} />
      <PaymentAndNote
        value={{ ...draft, note: noteOf(draft) }}
        onChange={(changes) => drafts.change(changes)}
      />
    </Stack>
  );
}
