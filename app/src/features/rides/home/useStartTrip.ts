import type { Place } from '@island-ride/core/places';
import { useState } from 'react';
import { type PickedPlace, useAsSaved, useHere, usePickPlace } from '../../places';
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
  const asSaved = useAsSaved();
  const [isLocating, setLocating] = useState(false);

  function quote(dropoff: PickedPlace, located: Place | null): void {
    const from = (pickup: PickedPlace): void => openQuote({ pickup, dropoff });
    if (located) from(asSaved(located));
    else pick({ purpose: 'pickup', near: dropoff, otherEnd: dropoff, onPicked: from });
  }

  /** Reads the position afresh, since the rider may have moved since the map was drawn. */
  async function goTo(dropoff: PickedPlace): Promise<void> {
    setLocating(true);
    const located = await here.locate({ mayAsk: true });
    setLocating(false);
    quote(dropoff, located);
  }

  /** Search read the position as it opened, so the quote can usually take its place at once. */
  function onPicked(dropoff: PickedPlace): void {
    const located = here.placeJustRead();
    if (located) quote(dropoff, located);
    else void goTo(dropoff);
  }

  return {
    isLocating,
    goTo: (dropoff) => void goTo(dropoff),
    askWhereTo: () => pick({ purpose: 'dropoff', onPicked }),
  };
}
