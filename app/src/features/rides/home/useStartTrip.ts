import { useState } from 'react';
import { type PickedPlace, useHere, usePickPlace } from '../../places';
import { useOpenQuote } from '../quote/useOpenQuote';

interface StartTrip {
  askWhereTo: () => void;
  goTo: (dropoff: PickedPlace) => void;
  isLocating: boolean;
}

/** Leads to a quote from where the phone is. Where that is not known, it asks for a pickup. */
export function useStartTrip(): StartTrip {
  const here = useHere();
  const pick = usePickPlace();
  const openQuote = useOpenQuote();
  const [isLocating, setLocating] = useState(false);

  async function findPickup(dropoff: PickedPlace): Promise<void> {
    const quoteFrom = (pickup: PickedPlace): void => openQuote({ pickup, dropoff });
    setLocating(true);
    // Read afresh, since the rider may have moved since the map was drawn.
    const place = await here.locate({ mayAsk: true });
    setLocating(false);
    if (place) quoteFrom(place);
    else pick({ purpose: 'pickup', near: dropoff, onPicked: quoteFrom });
  }

  const goTo = (dropoff: PickedPlace): void => void findPickup(dropoff);
  return { goTo, isLocating, askWhereTo: () => pick({ purpose: 'dropoff', onPicked: goTo }) };
}
