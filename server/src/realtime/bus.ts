import type { Room, RoomEvent, Topic } from '@island-ride/core/api';
import type { Logger } from 'pino';
import { openPeerLink } from './peerLink';
import { announcementsMissed, type Signal } from './signals';

export interface Announcer {
  /** Sends an event to every socket in a room, on every process. */
  publish: (room: Room, event: RoomEvent) => void;
  signal: <Payload>(signal: Signal<Payload>, payload: NoInfer<Payload>) => void;
}

export interface Bus extends Announcer {
  /** Events arrive as JSON, encoded once however many sockets get them. */
  subscribe: (room: Room, listener: (json: Buffer) => void) => () => void;
  on: <Payload>(signal: Signal<Payload>, listener: (payload: Payload) => void) => void;
  /** False while signals from other processes cannot arrive. */
  hearsOthers: () => boolean;
  close: () => Promise<void>;
}

/** The event that makes clients read a topic's routes again. */
export function changed(topic: Topic): RoomEvent {
  return { type: 'changed', topic };
}

export async function openBus(databaseUrl: string, log: Logger): Promise<Bus> {
  const listeners = new Map<string, Set<(json: Buffer) => void>>();

  function deliver(channel: string, json: string): void {
    const members = listeners.get(channel);
    if (!members) return;
    const bytes = Buffer.from(json);
    for (const listener of members) listener(bytes);
  }

  function subscribe(channel: string, listener: (json: Buffer) => void): () => void {
    const members = listeners.get(channel) ?? new Set();
    listeners.set(channel, members.add(listener));
    return () => {
      if (members.delete(listener) && members.size === 0) listeners.delete(channel);
    };
  }

  const peers = await openPeerLink(databaseUrl, log, {
    onMessage: deliver,
    onMissed: () => deliver(announcementsMissed.name, 'null'),
  });

  return {
    subscribe,
    publish(room, event) {
      const json = JSON.stringify({ room, ...event });
      deliver(room, json);
      // Positions are most of the traffic, and a process that is only starting can miss one.
      if (event.type !== 'location' || !peers.isAlone()) peers.send(room, json);
    },
    signal({ name, reach }, payload) {
      const json = JSON.stringify(payload);
      deliver(name, json);
      if (reach === 'every process') peers.send(name, json);
    },
    on: ({ name }, listener) =>
      subscribe(name, (json) => listener(JSON.parse(String(json)) as never)),
    hearsOthers: peers.isUp,
    close: peers.close,
  };
}
