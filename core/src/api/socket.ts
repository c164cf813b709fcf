import { type } from 'arktype';
import { Fix } from '../drivers';
import { RideEvent } from '../rides';
import { SECOND } from '../time';
import type { Topic } from './contract';

export const MAX_SOCKET_MESSAGE_BYTES = 4096;

/** How often the app pings, and how long it waits for the answer. */
export const HEARTBEAT_INTERVAL = 12 * SECOND;

/** The close code for a token that is refused or a session that has ended. */
export const SESSION_REFUSED = 4401;

export type Room = `${'ride' | 'driver' | 'user'}:${string}` | 'operator' | 'everyone';

const Room = type(/^((ride|driver|user):[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|operator|everyone)$/)
  .describe('the name of a room')
  .as<Room>();

/** Browsers send no custom headers and expose no ping, so both are messages. */
export const ClientMessage = type.or(
  { type: "'auth'", token: 'string' },
  { type: "'join' | 'leave'", room: Room },
  { type: "'ping'" },
  Fix.merge({ type: "'location'" }),
);
export type ClientMessage = typeof ClientMessage.infer;

const RoomEvent = RideEvent.or({ type: "'changed'", topic: type('string').as<Topic>() });
export type RoomEvent = typeof RoomEvent.infer;

export const ServerMessage = type.or(
  RoomEvent.and({ room: Room }),
  { type: "'ready' | 'pong'", now: 'string' },
  { type: "'joined'", room: Room },
  { type: "'error'", code: 'string', message: 'string', 'room?': Room },
);
export type ServerMessage = typeof ServerMessage.infer;

export function socketUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/ws`;
}
