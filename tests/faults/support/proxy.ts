import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A stretch of network on loopback that a test can break. */
export async function startProxy(target) {
  const links = new Set();
  let fault;

  const BREAK = {
    reset({ near, far }) {
      near.resetAndDestroy();
      far?.destroy();
    },
    // For good, as when a firewall forgets a connection: neither end is ever told.
    silence: (link) => (link.isSilent = true),
  };

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    const link = { near, far: fault ? undefined : connect({ ...target, noDelay: true }) };
    links.add(link);
    for (const [from, to] of [
      [near, link.far],
      [link.far, near],
    ]) {
      from
        ?.on('data', (bytes) => link.isSilent || to?.write(bytes))
        .on('end', () => link.isSilent || to?.end())
        .on('error', () => link.isSilent || to?.destroy());
    }
    near.on('data', (bytes) => (link.isListening ||= bytes.includes('listen island_ride')));
    if (fault) BREAK[fault](link);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const open = () => [...links].filter(({ near }) => !near.destroyed && !near.readableEnded);

  return {
    port: server.address().port,
    /** Breaks every connection, and each new one until `mend`, by `'reset'` or by `'silence'`. */
    cut(how) {
      fault = how;
      open().forEach(BREAK[how]);
    },
    silenceListen: () =>
      open()
        .filter(({ isListening }) => isListening)
        .forEach(BREAK.silence),
    mend: () => (fault = undefined),
    close() {
      for (const { near, far } of links) for (const end of [near, far]) end?.destroy();
      server.close();
    },
  };
}
