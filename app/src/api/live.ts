import type { Room } from '@island-ride/core/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient } from './context';
import type { RoomMessage } from './socket';
import { every } from './timing';

export function useRoom(room: Room | null, listener: (message: RoomMessage) => void): void {
  const { socket } = useClient();
  const onMessage = useEffectEvent(listener);
  useEffect(
    () => (room ? socket.join(room, (message) => onMessage(message)) : undefined),
    [socket, room],
  );
}

/** The server's time, redrawn at an interval. */
export function useNow(interval: number): number {
  const { ports, serverClock } = useClient();
  const [now, setNow] = useState(() => serverClock.now());
  useEffect(() => serverClock.onCorrected(() => setNow(serverClock.now())), [serverClock]);
  useEffect(
    () => every(ports.clock, interval, () => setNow(serverClock.now())),
    [ports, serverClock, interval],
  );
  return now;
}
