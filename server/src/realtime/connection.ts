import {
  ClientMessage,
  type Room,
  type ServerMessage,
  SESSION_REFUSED,
} from '@island-ride/core/api';
import type { Fix } from '@island-ride/core/drivers';
import { Refusal, refusals } from '@island-ride/core/protocol';
import { iso, SECOND } from '@island-ride/core/time';
import type { WebSocket } from '@fastify/websocket';
import { type Authenticate, type Caller, checkAccess } from '../caller';
import { parseJson, validate } from '../input';
import type { Ports } from '../ports';
import type { Bus } from './bus';

export const CHECK_INTERVAL = 15 * SECOND;
/** 100 a second; a driver's phone sends one in five. */
const MAX_MESSAGES_BETWEEN_CHECKS = 1500;
const SILENT_CHECKS_BEFORE_PING = 2;
const SILENT_CHECKS_BEFORE_DROP = 4;
const MAX_ROOMS = 50;
/** A client this far behind has stopped reading. It resyncs when it reconnects. */
const MAX_UNSENT_BYTES = 512 * 1024;

const POLICY_VIOLATION = 1008;
export const SERVICE_RESTART = 1012;

export interface ConnectionServices extends Pick<Ports, 'clock' | 'log'> {
  bus: Bus;
  authenticate: Authenticate;
  isRideMember: (caller: Caller, rideId: string) => Promise<boolean>;
  recordFixes: (driverId: string, fixes: Fix[]) => void;
}

/** One client's socket: who it is, and which rooms it is in. */
export class Connection {
  private token = '';
  private caller: Caller | null = null;
  private isLookingUp = false;
  private readonly rooms = new Map<Room, () => void>();
  private turn: Promise<void> = Promise.resolve();
  private messages = 0;
  private silentChecks = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly services: ConnectionServices,
  ) {
    socket.on('message', (data: Buffer) => this.receive(data));
    socket.on('pong', () => this.heard());
    socket.on('close', () => this.inTurn(() => this.rooms.forEach((_, room) => this.leave(room))));
  }

  /** A look-up under way may have read the account just before it changed. */
  mayBelongTo(userId: string): boolean {
    return this.isLookingUp || this.caller?.id === userId;
  }

  checkAlive(): void {
    this.messages = 0;
    this.silentChecks += 1;
    if (this.silentChecks >= SILENT_CHECKS_BEFORE_DROP) this.socket.terminate();
    else if (this.silentChecks >= SILENT_CHECKS_BEFORE_PING) this.socket.ping();
  }

  reauthenticate(): void {
    this.inTurn(() => this.authenticate(this.token));
  }

  /** A client that never signs in counts as silent, however much it says. */
  private heard(): void {
    if (this.caller) this.silentChecks = 0;
  }

  private receive(data: Buffer): void {
    this.heard();
    this.messages += 1;
    if (this.messages > MAX_MESSAGES_BETWEEN_CHECKS) {
      this.socket.close(POLICY_VIOLATION, 'Too many messages');
    } else {
      this.inTurn(() => this.handle(validate(ClientMessage, parseJson(data.toString()))));
    }
  }

  /** A client sends `join` straight after `auth`, so each message waits for the one before. */
  private inTurn(work: () => Promise<void> | void): void {
    this.turn = this.turn.then(work).catch((err: unknown) => {
      if (err instanceof Refusal) return this.refuse(err);
      this.services.log.error({ err }, 'A socket message failed');
      this.socket.close(SERVICE_RESTART);
    });
  }

  private handle(message: ClientMessage): Promise<void> | void {
    switch (message.type) {
      case 'location':
        return this.services.recordFixes(checkAccess('driver', this.caller).id, [message]);
      case 'ping':
        return this.sendTime('pong');
      case 'auth':
        return this.authenticate(message.token).then(() => this.sendTime('ready'));
      case 'join':
        return this.join(checkAccess('account', this.caller), message.room);
      case 'leave':
        return this.leave(message.room);
    }
  }

  private async authenticate(token: string): Promise<void> {
    this.token = token;
    this.isLookingUp = true;
    this.caller = await this.services.authenticate(token);
    this.isLookingUp = false;
    const caller = checkAccess('account', this.caller);
    for (const room of this.rooms.keys()) {
      if (!(await this.mayJoin(caller, room))) this.leave(room);
    }
  }

  private async mayJoin(caller: Caller, room: Room): Promise<boolean> {
    if (room.startsWith('ride:'))
      return this.services.isRideMember(caller, room.slice('ride:'.length));
    if (room === 'operator') return caller.role === 'operator';
    return [`user:${caller.id}`, `driver:${caller.id}`, 'everyone'].includes(room);
  }

  private async join(caller: Caller, room: Room): Promise<void> {
    if (!this.rooms.has(room)) {
      if (this.rooms.size >= MAX_ROOMS) return this.refuse(refusals.TOO_MANY_REQUESTS(), room);
      if (!(await this.mayJoin(caller, room))) return this.refuse(refusals.FORBIDDEN(), room);
      const unsubscribe = this.services.bus.subscribe(room, (json) => this.sendJson(json));
      this.rooms.set(room, unsubscribe);
    }
    this.send({ type: 'joined', room });
  }

  private leave(room: Room): void {
    this.rooms.get(room)?.();
    this.rooms.delete(room);
  }

  private refuse({ code, message }: Refusal, room?: Room): void {
    this.send({ type: 'error', code, message, room });
    if (code === 'NOT_SIGNED_IN') this.socket.close(SESSION_REFUSED, code);
  }

  private sendTime(type: 'ready' | 'pong'): void {
    this.send({ type, now: iso(this.services.clock.now()) });
  }

  private send(message: ServerMessage): void {
    this.sendJson(JSON.stringify(message));
  }

  private sendJson(json: string | Buffer): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(json, { binary: false });
  }
}
