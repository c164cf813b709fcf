import { isSameSailing, type LaterBoat, type Passage } from '@island-ride/core/journeys';
import { type ReactNode, useState } from 'react';
import { useClient, useRead, useShown } from '../../../api';
import { useDates, useText } from '../../../i18n';
import {
  ActionButton,
  Banner,
  Choice,
  Dialog,
  Loaded,
  Skeleton,
  Text,
  toast,
  usePriceText,
} from '../../../ui';
import { narrowsText } from './text';

interface Props {
  passage: Passage;
  onChanged: (passage: Passage) => void;
  onClose: () => void;
}

export function LaterBoatDialog({
  passage: { id, sailing, fromPier },
  onChanged,
  onClose,
}: Props): ReactNode {
  const { api } = useClient();
  const shown = useShown('rides', 'journeys');
  const text = useText(narrowsText);
  const { time, dayAndTime } = useDates();
  const priceText = usePriceText();
  const read = useRead('journeys.passages.laterBoats', { id }, { alsoOn: ['fares', 'closures'] });
  const [chosen, setChosen] = useState<LaterBoat>();
  const boats = read.data?.items ?? [];
  const boat = boats.find((each) => chosen && isSameSailing(each, chosen)) ?? boats[0];

  const labelOf = ({ departsAt, crossingId, name }: LaterBoat): string =>
    crossingId === sailing.crossingId
      ? dayAndTime(departsAt)
      : `${dayAndTime(departsAt)} · ${name}`;

  async function move({ crossingId, departsAt, fareEstimate, pickupAt }: LaterBoat): Promise<void> {
    const changing = api.journeys.passages.changeBoat({
      id,
      crossingId,
      departsAt,
      fareEstimate,
    });
    onChanged(await shown(changing));
    toast.success(text.moved(time(pickupAt)));
  }

  return (
    <Dialog title={text.whichBoat} onClose={onClose}>
      <Loaded read={read} skeleton={<Skeleton rows={2} />}>
        {() =>
          boat ? (
            <>
              <Text size="small" tone="muted">
                {fromPier?.acceptedAt && !fromPier.endedAt ? text.letsDriverGo : text.onlySecond}
              </Text>
              <Choice
                fill
                hideLabel
                label={text.boat}
                options={boats.map((value) => ({ value, label: labelOf(value) }))}
                value={boat}
                onChange={setChosen}
              />
              <Text aria-live="polite">
                {text.meets(time(boat.pickupAt), priceText(boat.fareEstimate))}
              </Text>
              <ActionButton label={text.moveTaxi} action={() => move(boat)} />
            </>
          ) : (
            <Banner tone="muted" message={text.noLaterBoat} />
          )
        }
      </Loaded>
    </Dialog>
  );
}
