import websocket from '@fastify/websocket';
import { MAX_SOCKET_MESSAGE_BYTES } from '@island-ride/core/api';
import { SECOND } from '@island-ride/core/time';
import type { FastifyInstance } from 'fastify';
import { CHECK_INTERVAL, Connection, type ConnectionServices, SERVICE_RESTART } from './connection';
import type { Jobs } from '../jobs';
import { accountChanged, announcementsMissed } from './signals';

const SOCKET_OPTIONS = {
  maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  // A phone in a dead spot never answers a close, and would hold up a restart for 30 s.
  closeTimeout: 2 * SECOND,
};

export async function registerSockets(
  http: FastifyInstance,
  services: ConnectionServices & { jobs: Jobs },
): Promise<void> {
  const connections = new Set<Connection>();

  function askAllToReconnect(): void {
    for (const socket of http.websocketServer.clients) socket.close(SERVICE_RESTART);
  }

  await http.register(websocket, {
    options: SOCKET_OPTIONS,
    preClose: askAllToReconnect,
    // A bad frame is its sender's fault, and a stranger must not be able to fill the log with errors.
    errorHandler({ message }, socket) {
      services.log.info({ reason: message }, 'A socket was closed');
      socket.close();
    },
  });
  http.get('/ws', { websocket: true }, (socket) => {
    const connection = new Connection(socket, services);
    connections.add(connection);
    socket.on('close', () => connections.delete(connection));
  });

  services.jobs.repeat('check sockets', CHECK_INTERVAL, () => {
    for (const connection of connections) connection.checkAlive();
  });
  services.bus.on(accountChanged, ({ userId }) => {
    for (const connection of connections) {
      if (connection.mayBelongTo(userId)) connection.reauthenticate();
    }
  });
  // Clients already resync after a reconnect, so that is also how they recover lost events.
  services.bus.on(announcementsMissed, askAllToReconnect);
}
