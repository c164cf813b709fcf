import { memo, type ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Button, Inline, Stack, useIsLargeText } from '../../../ui';
import { type PickedPlace, usePickPlace } from '../../places';
import { type End, EndLine, ENDS } from '../ride/TripEnds';
import { type RideDraft, useDrafts } from './draft';
import { quoteText } from './text';

/** Each end can be changed. Some places are known only roughly, and their pin can be moved too. */
export const DraftEnds = memo(function DraftEnds(ends: Pick<RideDraft, End>): ReactNode {
  const text = useText(quoteText);
  const drafts = useDrafts();
  const pick = usePickPlace();
  const Line = useIsLargeText() ? Stack : Inline;

  function change(end: End, pin?: PickedPlace): void {
    pick({
      purpose: end,
      near: ends.pickup,
      pin,
      onPicked: (place) => drafts.change({ [end]: place }),
    });
  }

  return (
    <Stack gap="none">
      {ENDS.map((end) => {
        const place = ends[end];
        return (
          <Line key={end} gap="md">
            <EndLine
              end={end}
              place={place}
              remark={place.approximate ? text.roughPin : undefined}
              onPress={() => change(end)}
            />
            {place.approximate && (
              <Button
                kind="secondary"
                size="compact"
                label={text.movePin}
                onPress={() => change(end, place)}
              />
            )}
          </Line>
        );
      })}
    </Stack>
  );
});
