import { isRefusal } from '@island-ride/core/api';
import type { Refusal } from '@island-ride/core/protocol';
import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Banner, Loaded, MapScreen, Skeleton, Text, useErrorText } from '../../../ui';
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

interface Props {
  draft: RideDraft;
  /** Why no taxi can drive between the two ends. */
  problem: Refusal | null;
  onBooked: (ride: Ride) => void;
}

export function TaxiQuote({ draft, problem, onBooked }: Props): ReactNode {
  const text = useText(quoteText);
  const wordError = useErrorText();
  const { pickup, dropoff, passengers, returnTrip } = draft;
  const out = useQuote(draft, { enabled: !problem });
  const back = useQuote(
    { pickup: dropoff, dropoff: pickup, passengers, pickupAt: returnTrip?.pickupAt },
    { enabled: !problem && returnTrip !== undefined },
  );
  const mayBeFartherApart =
    isRefusal(problem, 'TOO_CLOSE') && [pickup, dropoff].some((end) => end.approximate);
  const skeleton = <Skeleton rows={1} height={84} />;

  return (
    <MapScreen
      title={text.title}
      map={{ label: useText(rideText).map, focus: [pickup, dropoff], line: out.current?.line }}
      markers={<EndMarkers trip={draft} />}
      footer={
        <ConfirmButton draft={draft} out={out.current} back={back.current} onBooked={onBooked} />
      }
    >
      <DraftEnds draft={draft} />
      {problem ? (
        <Banner tone="danger" message={wordError(problem)}>
          {mayBeFartherApart && <Text size="small">{text.moveRoughPin}</Text>}
        </Banner>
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

      {!problem && <RideChoices draft={draft} durationMin={out.read.data?.durationMin} />}
      <QuotedLines quote={out.current} />
      <QuotedLines quote={back.current} title={text.returnBreakdown} />
    </MapScreen>
  );
}
