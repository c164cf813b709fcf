import { useState } from 'react';
import { useMyRides } from '../rides';
import { useOrders } from '../store';
import { useTourBookings } from '../tours';

/** Each segment is named after the topic that its list reads. */
export const SEGMENTS = ['rides', 'tours', 'store'] as const;
export type Segment = (typeof SEGMENTS)[number];

/** People come for what they booked last, so its segment shows until they choose another. */
export function useSegment(): [Segment, (segment: Segment) => void] {
  const lastBooked = {
    rides: useMyRides().data?.[0]?.requestedAt ?? '',
    tours: useTourBookings().data?.[0]?.createdAt ?? '',
    store: useOrders().data?.[0]?.createdAt ?? '',
  };
  const newest = SEGMENTS.reduce((a, b) => (lastBooked[b] > lastBooked[a] ? b : a));
  const [chosen, choose] = useState<Segment>();
  return [chosen ?? newest, choose];
}
