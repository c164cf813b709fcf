export function fakeStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    clear: async () => items.clear(),
  };
}

export function fakeTokenStore(token) {
  const store = {
    isLocked: false,
    read: () =>
      store.isLocked ? Promise.reject(new Error('The keychain is locked')) : Promise.resolve(token),
    write: async (written) => void (token = written),
    clear: async () => void (token = null),
  };
  return store;
}

/** Someone who has not been asked yet says yes. */
export function fakePermission(state = 'granted') {
  return {
    permission: async () => state,
    requestPermission: jest.fn(async () => (state = state === 'denied' ? state : 'granted')),
    openSettings: jest.fn(async () => undefined),
  };
}

export function fakeLocation(point, permission) {
  return {
    ...fakePermission(permission),
    current: async () => ({ lat: point.lat, lon: point.lon }),
    moveTo: (next) => void (point = next),
  };
}

export function fakePush(token, permission) {
  let listener;
  let tappedWhileClosed;
  return {
    ...fakePermission(permission),
    prepare: async () => undefined,
    token: async () => token,
    dismissAll: jest.fn(async () => undefined),
    onTap(next) {
      listener = next;
      if (tappedWhileClosed) listener(tappedWhileClosed);
      tappedWhileClosed = undefined;
      return () => void (listener = undefined);
    },
    tap: (push) => void (listener ? listener(push) : (tappedWhileClosed = push)),
  };
}

/** The phone's connection to the real server, which a test can cut, stall or make lose answers. */
export function fakeLine() {
  const sockets = new Set();
  const listeners = new Set();
  const heldAnswers = new Map();
  let isUp = true;
  let loseAnswerTo;

  class WebSocket extends globalThis.node.WebSocket {
    constructor(url) {
      super(url);
      sockets.add(this);
      if (!isUp) this.terminate();
    }
  }

  async function fetch(url, init) {
    if (!isUp) throw new TypeError('Network request failed');
    const answer = globalThis.node.fetch(url, init);
    const request = `${init.method} ${new URL(url).pathname}`;
    const held = heldAnswers.get(request);
    if (request === loseAnswerTo) loseAnswerTo = undefined;
    else if (!held) return answer;
    await answer;
    init.signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      held?.push(() => resolve(answer));
      init.signal.addEventListener('abort', () => reject(init.signal.reason));
    });
  }

  function set(up) {
    isUp = up;
    if (!up) for (const socket of sockets) socket.terminate();
    for (const listener of listeners) listener();
  }

  const network = {
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ports: { fetch, WebSocket, network },
    sockets,
    cut: () => set(false),
    restore: () => set(true),
    /** Hands the phone a socket message, for an order of events that a server gives only by chance. */
    hear: (message) => [...sockets].at(-1).emit('message', JSON.stringify(message), false),
    /** The server gets the next such request ("POST /rides"), and its answer never arrives. */
    loseNextAnswerTo: (request) => void (loseAnswerTo = request),
    /** From now on each answer to such a request waits in the returned list, until it is called. */
    holdAnswersTo: (request) => heldAnswers.set(request, []).get(request),
  };
}
