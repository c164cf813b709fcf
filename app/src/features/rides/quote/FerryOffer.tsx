import {
  FERRY_TERMINALS,
  type Island,
  metresBetween,
  MIN_TRIP_METRES,
} from '@island-ride/core/places';
import type { Refusal } from '@island-ride/core/protocol';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Banner, Button, MapScreen, useErrorText } from '../../../ui';
import { EndMarkers } from '../ride/EndMarkers';
import { rideText } from '../ride/text';
import { type RideDraft, useDrafts } from './draft';
import { DraftEnds } from './DraftEnds';
import { quoteText } from './text';

interface Props {
  draft: RideDraft;
  /** Where the trip starts. */
  island: Island;
  refusal: Refusal;
}

export function FerryOffer({ draft, island, refusal }: Props): ReactNode {
  const drafts = useDrafts();
  const { title, crossing } = useText(quoteText);
  const wordError = useErrorText();
  const terminal = FERRY_TERMINALS[island];
  const needsTaxi = metresBetween(draft.pickup, terminal) >= MIN_TRIP_METRES;
  const advice = (needsTaxi ? crossing.byFerry : crossing.onFoot)(terminal.address);
  return (
    <MapScreen
      title={title}
      map={{ label: useText(rideText).map, focus: [draft.pickup, draft.dropoff] }}
      markers={<EndMarkers trip={draft} />}
      footer={
        needsTaxi && (
          <Button
            label={crossing.rideToFerry}
            onPress={() => drafts.change({ dropoff: terminal })}
          />
        )
      }
    >
      <DraftEnds pickup={draft.pickup} dropoff={draft.dropoff} />
      <Banner tone="warning" icon={Ship} message={`${wordError(refusal)}\n${advice}`} />
    </MapScreen>
  );
}
