import websocket from '@fastify/websocket';
import { MAX_SOCKET_MESSAGE_BYTES } from '@island-ride/core/api';
import type { FastifyInstance } from 'fastify';
import { CHECK_INTERVAL, Connection, type ConnectionServices } from './connection';
import type { Jobs } from '../jobs';
import { accountChanged, announcementsMissed } from './signals';

export async function registerSockets(
  http: FastifyInstance,
  services: ConnectionServices & { jobs: Jobs },
): Promise<void> {
  const connections = new Set<Connection>();

  await http.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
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
  services.bus.on(announcementsMissed, () => {
    for (const connection of connections) connection.askToReconnect();
  });
}
