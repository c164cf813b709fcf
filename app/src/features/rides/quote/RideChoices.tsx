import { MAX_PASSENGERS } from '@island-ride/core/fares';
import { earliestReturn } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Inline, Input, PaymentChoice, Stepper } from '../../../ui';
import { rideText } from '../ride/text';
import { DepartureForm } from './DepartureForm';
import { MAX_NOTE_CHARACTERS, noteOf, type RideDraft, useDrafts } from './draft';
import { Option } from './Option';
import { PassengerForm } from './PassengerForm';
import { quoteText } from './text';

interface Props {
  draft: RideDraft;
  /** How long the trip takes. A return can be offered only once that is known. */
  durationMin?: number;
}

/** Everything about a ride but its ends. Each starts at the usual answer, so none needs a tap. */
export function RideChoices({ draft, durationMin }: Props): ReactNode {
  const drafts = useDrafts();
  const text = useText(quoteText);
  const words = useText(rideText);
  const { dayAndTime } = useDates();
  const { pickupAt, flightNumber, returnTrip, passenger } = draft;
  return (
    <>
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
      <PaymentChoice
        hideLabel
        value={draft.paymentMethod}
        onChange={(paymentMethod) => drafts.change({ paymentMethod })}
      />
      <Stepper
        label={words.passengers}
        max={MAX_PASSENGERS}
        value={draft.passengers}
        onChange={(passengers) => drafts.change({ passengers })}
      />
      <Input
        label={words.note}
        placeholder={text.notePlaceholder}
        maxLength={MAX_NOTE_CHARACTERS}
        value={noteOf(draft)}
        onChangeText={(note) => drafts.change({ note })}
      />
    </>
  );
}
