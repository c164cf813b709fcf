import { type } from 'arktype';
import { Offer, Position } from '../drivers';
import { ChatMessage } from './schemas';
import { RideStatus } from './status';

/** What the rooms `ride:{id}` and `driver:{userId}` carry. */
export const RideEvent = type.or(
  Position.merge({ type: "'location'" }),
  { type: "'status'", status: RideStatus, at: 'string', version: 'number' },
  ChatMessage.merge({ type: "'chat'" }),
  Offer.merge({ type: "'offer'" }),
  { type: "'offer_withdrawn'", rideId: 'string' },
);
