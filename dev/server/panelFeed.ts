import type { WebSocket } from '@fastify/websocket';
import type { Ports } from '@island-ride/server/ports';
import type { PanelNews, SentCode } from '../demo/panel';
import { codeIn, createMailbox, createPushBox } from './standIns';

export interface PanelFeed {
  /** Stand-ins that deliver to the terminal and to every open panel. */
  senders: Pick<Ports, 'mail' | 'push'>;
  join: (socket: WebSocket) => void;
  tell: (news: PanelNews) => void;
}

export function createPanelFeed(): PanelFeed {
  const sockets = new Set<WebSocket>();
  let lastCode: SentCode | undefined;

  function tell(news: PanelNews): void {
    for (const socket of sockets) socket.send(JSON.stringify(news));
  }

  const mail = createMailbox((sent) => {
    console.log(`Mail to ${sent.to}: ${sent.subject}`);
    const code = codeIn(sent);
    if (!code) return;
    lastCode = { email: sent.to, code };
    tell({ code: lastCode });
  });
  const push = createPushBox((sent) => {
    console.log(`Push: ${sent.title}. ${sent.body}`);
    tell({ push: sent });
  });

  return {
    senders: { mail, push },
    join(socket) {
      sockets.add(socket.on('close', () => sockets.delete(socket)));
      tell({ code: lastCode });
    },
    tell,
  };
}
