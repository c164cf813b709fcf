import {
  type ClientMessage,
  HEARTBEAT_INTERVAL,
  type Room,
  ServerMessage,
  SESSION_REFUSED,
  socketUrl,
} from '@island-ride/core/api';
import { SECOND } from '@island-ride/core/time';
import type { Ports, Stop } from '../ports';
import { every } from './timing';

const FIRST_BACKOFF = SECOND / 2;
const LONGEST_BACKOFF = 8 * SECOND;

/** A room's events, and `joined`, from which on none is missed. */
export type RoomMessage = Extract<ServerMessage, { room: Room }>;
type Listener = (message: RoomMessage) => void;

interface SocketEvents {
  /** Every room is joined. Whatever happened before this must be read over HTTP. */
  onConnected: () => void;
  onLost: () => void;
  onRefused: () => void;
}

export class Socket {
  isConnected = false;
  private link: WebSocket | undefined;
  private isOpen = false;
  private awaitsPong = false;
  private failures = 0;
  private stopTimer: Stop | undefined;
  private readonly rooms = new Map<Room, Set<Listener>>();

  constructor(
    private readonly ports: Pick<Ports, 'serverUrl' | 'WebSocket' | 'clock'>,
    private readonly events: SocketEvents,
  ) {}

  connect(token: string): void {
    this.disconnect();
    const link = new this.ports.WebSocket(socketUrl(this.ports.serverUrl));
    this.link = link;
    this.awaitsPong = true;
    link.onopen = () => {
      this.isOpen = true;
      this.send({ type: 'auth', token });
      for (const room of this.rooms.keys()) this.send({ type: 'join', room });
      // The server answers in order, so this pong means that every join has been dealt with.
      this.send({ type: 'ping' });
    };
    link.onmessage = ({ data }) => this.receive(JSON.parse(String(data)));
    link.onerror = () => undefined;
    link.onclose = ({ code }) =>
      code === SESSION_REFUSED ? this.events.onRefused() : this.retry(token);

    this.stopTimer = every(this.ports.clock, HEARTBEAT_INTERVAL, () => {
      if (this.awaitsPong) return this.retry(token);
      this.awaitsPong = true;
      this.send({ type: 'ping' });
    });
  }

  disconnect(): void {
    this.stopTimer?.();
    if (this.link)
      Object.assign(this.link, { onopen: null, onmessage: null, onclose: null }).close();
    this.link = undefined;
    this.isOpen = this.isConnected = false;
  }

  /** Dropped while the socket is down. What must arrive goes over HTTP. */
  send(message: ClientMessage): void {
    if (this.isOpen) this.link?.send(JSON.stringify(message));
  }

  join(room: Room, listener: Listener): Stop {
    if (!this.rooms.has(room)) this.send({ type: 'join', room });
    const listeners = this.rooms.get(room) ?? new Set();
    this.rooms.set(room, listeners.add(listener));
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      this.rooms.delete(room);
      this.send({ type: 'leave', room });
    };
  }

  private receive(message: unknown): void {
    if (!ServerMessage.allows(message) || message.type === 'error') return;
    if ('room' in message) {
      this.rooms.get(message.room)?.forEach((listener) => listener(message));
    } else if (message.type === 'pong') {
      this.awaitsPong = false;
      this.failures = 0;
      if (this.isConnected) return;
      this.isConnected = true;
      this.events.onConnected();
    }
  }

  /** The wait is random, so that phones don't all return to a restarted server at once. */
  private retry(token: string): void {
    this.disconnect();
    const backoff = Math.min(FIRST_BACKOFF * 2 ** this.failures, LONGEST_BACKOFF);
    this.stopTimer = this.ports.clock.after(backoff * (0.5 + Math.random() / 2), () =>
      this.connect(token),
    );
    if (this.failures === 0) this.events.onLost();
    this.failures += 1;
  }
}
