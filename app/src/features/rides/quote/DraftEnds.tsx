import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Banner, Button } from '../../../ui';
import { type PickedPlace, usePickPlace } from '../../places';
import { type End, TripEnds } from '../ride/TripEnds';
import { type RideDraft, useDrafts } from './draft';
import { quoteText } from './text';

const ENDS = ['pickup', 'dropoff'] as const;

function useChangeEnd({ pickup }: RideDraft): (end: End, pin?: PickedPlace) => void {
  const drafts = useDrafts();
  const pick = usePickPlace();
  return (end, pin) =>
    pick({ purpose: end, near: pickup, pin, onPicked: (place) => drafts.change({ [end]: place }) });
}

export function DraftEnds({ draft }: { draft: RideDraft }): ReactNode {
  return <TripEnds pickup={draft.pickup} dropoff={draft.dropoff} onChange={useChangeEnd(draft)} />;
}

/** Some places are known only to their village, so the rider is asked for the exact spot. */
export function RoughPins({ draft }: { draft: RideDraft }): ReactNode {
  const text = useText(quoteText);
  const changeEnd = useChangeEnd(draft);
  return ENDS.filter((end) => draft[end].approximate).map((end) => (
    <Banner key={end} tone="muted" icon={MapPin} message={text.roughPin(draft[end].address)}>
      <Button
        kind="plain"
        size="compact"
        label={text.movePin[end]}
        onPress={() => changeEnd(end, draft[end])}
      />
    </Banner>
  ));
}
