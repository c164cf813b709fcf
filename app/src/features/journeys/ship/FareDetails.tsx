import type { Quote } from '@island-ride/core/fares';
import type { Place } from '@island-ride/core/places';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import { Button, Dialog } from '../../../ui';
import { QuotedLines, quoteText } from '../../rides';
import { narrowsText } from '../narrows/text';

/** The ship's card books without the quote screen, so the lines of its fare are a tap away. */
export function FareDetails({ taxis }: { taxis: (Quote & { dropoff: Place })[] }): ReactNode {
  const { breakdown } = useText(quoteText);
  const { taxiTo } = useText(narrowsText);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" size="compact" label={breakdown} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={breakdown} onClose={() => setOpen(false)}>
          {taxis.map((taxi) => (
            <QuotedLines key={taxi.island} quote={taxi} title={taxiTo(taxi.dropoff.address)} />
          ))}
        </Dialog>
      )}
    </>
  );
}
