import { once } from 'node:events';
import { socketUrl } from '@island-ride/core/api';
import WebSocket from 'ws';

const PATIENCE = 10_000;

/** A bare client of `/ws`, which keeps every message that it is sent. */
export async function openSocket(serverUrl) {
  const link = new WebSocket(socketUrl(serverUrl));
  const unread = [];
  link.on('message', (data) => unread.push(JSON.parse(data)));
  const closed = new Promise((resolve) => link.on('close', resolve));
  await once(link, 'open');

  const send = (message) =>
    link.send(typeof message === 'string' ? message : JSON.stringify(message));

  /** Takes the oldest unread message of a type, waiting for one if need be. */
  async function next(type) {
    const signal = AbortSignal.timeout(PATIENCE);
    while (!unread.some((message) => message.type === type)) {
      await once(link, 'message', { signal }).catch(() => {
        throw new Error(`No "${type}" message came. Unread: ${JSON.stringify(unread)}`);
      });
    }
    return unread.splice(
      unread.findIndex((message) => message.type === type),
      1,
    )[0];
  }

  /** Takes everything sent so far. The server answers in order, so a pong marks the end. */
  async function drain() {
    send({ type: 'ping' });
    await next('pong');
    return unread.splice(0);
  }

  return { link, send, next, drain, closed };
}
