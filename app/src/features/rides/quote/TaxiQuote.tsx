import { isRefusal } from '@island-ride/core/api';
import type { Refusal } from '@island-ride/core/protocol';
import type { Ride } from '@island-ride/core/rides';
import { type ReactNode, useDeferredValue } from 'react';
import { useText } from '../../../i18n';
import { Banner, Loaded, MapScreen, Skeleton, Stack, Text, useErrorText } from '../../../ui';
import { EndMarkers } from '../ride/EndMarkers';
import { rideText } from '../ride/text';
import { ConfirmButton } from './ConfirmButton';
import type { RideDraft } from './draft';
import { DraftEnds } from './DraftEnds';
import { FareHeadline } from './FareHeadline';
import { QuotedLines } from './QuotedLines';
import { RideChoices } from './RideChoices';
import { quoteText } from './text';
import { useQuote } from './useQuote';

/** Of what is still to come, at the usual text size, so that the sheet does not jump. */
const HEIGHTS = { fare: 78, form: 330, confirm: 56 };

interface Props {
  draft: RideDraft;
  /** The control for the number of passengers. */
  count: ReactNode;
  /** Why no taxi can drive between the two ends. */
  problem: Refusal | null;
  onBooked: (ride: Ride) => void;
}

export function TaxiQuote({ draft, count, problem, onBooked }: Props): ReactNode {
  const text = useText(quoteText);
  const wordError = useErrorText();
  const { pickup, dropoff, passengers, returnTrip } = draft;
  // The tap that opens the quote is answered with its two ends, and the rest follows at once.
  const isOpening = useDeferredValue(false, true);
  const isQuoting = !problem && !isOpening;
  const out = useQuote(draft, { enabled: isQuoting });
  const back = useQuote(
    { pickup: dropoff, dropoff: pickup, passengers, pickupAt: returnTrip?.pickupAt },
    { enabled: isQuoting && returnTrip !== undefined },
  );
  const mayBeFartherApart =
    isRefusal(problem, 'TOO_CLOSE') && [pickup, dropoff].some((end) => end.approximate);
  const skeleton = <Skeleton rows={1} height={HEIGHTS.fare} />;

  return (
    <MapScreen
      title={text.title}
      map={{ label: useText(rideText).map, focus: [pickup, dropoff], line: out.current?.line }}
      markers={<EndMarkers trip={draft} />}
      footer={
        isOpening ? (
          <Skeleton rows={1} height={HEIGHTS.confirm} />
        ) : (
          <>
            {!problem && count}
            <ConfirmButton
              draft={draft}
              out={out.current}
              back={back.current}
              onBooked={onBooked}
            />
          </>
        )
      }
    >
      <Stack gap="sm">
        <DraftEnds pickup={pickup} dropoff={dropoff} />
        {problem ? (
          <Banner tone="danger" message={wordError(problem)}>
            {mayBeFartherApart && <Text size="small">{text.moveRoughPin}</Text>}
          </Banner>
        ) : isOpening ? (
          <Skeleton rows={1} height={HEIGHTS.form} />
        ) : (
          <Loaded read={out.read} skeleton={skeleton}>
            {(quote) =>
              returnTrip ? (
                <Loaded read={back.read} skeleton={skeleton}>
                  {(returnQuote) => (
                    <FareHeadline quote={quote} back={returnQuote} pickupAt={draft.pickupAt} />
                  )}
                </Loaded>
              ) : (
                <FareHeadline quote={quote} pickupAt={draft.pickupAt} />
              )
            }
          </Loaded>
        )}
        {isQuoting && <RideChoices draft={draft} durationMin={out.read.data?.durationMin} />}
      </Stack>
      <QuotedLines quote={out.current} />
      <QuotedLines quote={back.current} title={text.returnBreakdown} />
    </MapScreen>
  );
}
