import { type ApiClient, createApiClient, type Room, type Topic } from '@island-ride/core/api';
import { coalesce } from '@island-ride/core/tasks';
import { SECOND } from '@island-ride/core/time';
import { QueryObserver } from '@tanstack/react-query';
import { reaction, when } from 'mobx';
import { AppState } from 'react-native';
import type { Ports, Stop, Storage } from '../ports';
import { Cache } from './cache';
import { Connectivity } from './connectivity';
import { rereadFailed } from './rereading';
import { ServerClock } from './serverClock';
import { Session } from './session';
import { Socket } from './socket';
import { every, POLL_INTERVAL } from './timing';
import { Unanswered } from './unanswered';
import { clearAllButUnsent, restoreUnsent } from './unsent';

/** The app's link to its server, from before someone signs in until they sign out. */
export class Client {
  readonly cache = new Cache();
  /** Emptied at sign-out, after which it takes no more writes. */
  readonly storage: Storage;
  readonly session: Session;
  readonly serverClock: ServerClock;
  readonly connectivity: Connectivity;
  readonly unanswered: Unanswered;
  readonly api: ApiClient;
  readonly socket: Socket;
  /** Tells a sign-out from the screens merely being unmounted, which a driver's duty outlives. */
  wasSignedOut = false;
  private readonly stops: Stop[] = [];
  private readonly lastTasks = new Set<() => Promise<void>>();
  private isOpen = false;
  private isSigningOut = false;
  private unsentRestored: Promise<unknown> = Promise.resolve();
  private onSignedOut?: () => void;

  constructor(readonly ports: Ports) {
    this.storage = {
      ...ports.storage,
      getItem: (key) => this.unsentRestored.then(() => ports.storage.getItem(key)),
      setItem: (key, value) =>
        this.isOpen ? ports.storage.setItem(key, value) : Promise.resolve(),
      clear: () => clearAllButUnsent(ports),
    };
    this.session = new Session(this.storage, ports.tokenStore);
    this.serverClock = new ServerClock(ports.clock, this.storage);
    this.connectivity = new Connectivity(ports, this.serverClock);
    this.unanswered = new Unanswered(this.connectivity.fetch, this.storage, this.serverClock);
    this.api = createApiClient({
      serverUrl: ports.serverUrl,
      token: () => this.session.token,
      fetch: async (url, init) => {
        const wasSignedIn = this.session.token !== null;
        const response = await this.unanswered.fetch(url, init);
        if (response.status === 401 && wasSignedIn) void this.forgetAccount();
        return response;
      },
    });
    this.socket = new Socket(ports, {
      onConnected: () => void this.cache.refresh(),
      onLost: () => this.connectivity.probe(),
      onRefused: () => void this.forgetAccount(),
    });
  }

  open({ onSignedOut }: { onSignedOut: () => void }): Stop {
    this.isOpen = true;
    this.onSignedOut = onSignedOut;
    void this.start();
    return () => this.close();
  }

  /** Has something stopped at sign-out. */
  untilClosed(stop: Stop): void {
    if (this.isOpen) this.stops.push(stop);
    else stop();
  }

  /** Has something finished before a sign-out, which it prevents by rejecting. */
  beforeSignOut(task: () => Promise<void>): Stop {
    this.lastTasks.add(task);
    return () => void this.lastTasks.delete(task);
  }

  /** Needs the server, which would otherwise go on pushing this account's news to the phone. */
  async signOut(): Promise<void> {
    for (const finish of this.lastTasks) await finish();
    // The socket can hear that the session is over before this request is answered.
    this.isSigningOut = true;
    try {
      await this.api.accounts.signOut();
      await this.forgetAccount();
    } finally {
      this.isSigningOut = false;
    }
  }

  /** Returns to Sign in. Someone who never chose to leave keeps what is unsent, and nothing else. */
  private async forgetAccount(): Promise<void> {
    if (!this.isOpen) return;
    this.wasSignedOut = true;
    this.close();
    const { tokenStore, files, push } = this.ports;
    const { user } = this.session;
    const choseToLeave = this.isSigningOut || Boolean(user?.deletionRequestedAt);
    await Promise.allSettled([
      // A queue that was still being put back would be left there for whoever signs in next.
      this.unsentRestored.then(() =>
        clearAllButUnsent(this.ports, choseToLeave ? undefined : user?.id),
      ),
      tokenStore.clear(),
      files.clear?.(),
      push?.dismissAll(),
    ]);
    this.onSignedOut?.();
  }

  private async start(): Promise<void> {
    try {
      await this.session.restore();
    } catch {
      // The keychain is locked. Nobody is signed out for that.
      return this.untilClosed(this.ports.clock.after(SECOND, () => void this.start()));
    }
    await Promise.allSettled([this.serverClock.restore(), this.unanswered.restore()]);
    this.untilClosed(await this.cache.keepIn(this.storage));
    if (!this.isOpen) return;
    this.stayInSync();
    this.untilClosed(
      when(
        () => this.session.user !== null,
        () => this.followAccount(),
      ),
    );
    this.session.markRestored(true);
  }

  private stayInSync(): void {
    const { connectivity, session, socket, cache } = this;
    function resync(): void {
      void cache.refresh();
      if (session.token && !socket.isConnected) socket.connect(session.token);
    }
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && resync(),
    );
    this.untilClosed(() => foreground.remove());
    this.untilClosed(connectivity.watch());
    this.untilClosed(
      reaction(
        () => connectivity.isOnline,
        (isOnline) => isOnline && resync(),
      ),
    );
    this.untilClosed(
      every(this.ports.clock, POLL_INTERVAL, () => {
        if (!connectivity.isOnline) return;
        void (session.token && !socket.isConnected ? cache.refresh() : rereadFailed(cache.queries));
      }),
    );
    connectivity.probe();
    // A visitor has no socket, whose connecting is what has the kept answers read again.
    if (!session.token) void cache.refresh();
  }

  private followAccount(): void {
    const { api, cache, session, socket } = this;
    if (!session.user || !session.token) return;
    this.unsentRestored = Promise.allSettled([restoreUnsent(this.ports, session.user.id)]);

    const account = new QueryObserver(cache.queries, {
      queryKey: ['accounts', 'me'],
      queryFn: () => api.accounts.me(),
    });
    let takenAt = 0;
    this.untilClosed(
      account.subscribe(({ data, dataUpdatedAt }) => {
        // A cancelled read falls back to its last answer, which an edit may since have outdated.
        if (data && dataUpdatedAt !== takenAt) session.setUser(data);
        takenAt = dataUpdatedAt;
      }),
    );

    const follow = (room: Room, refresh = (topic: Topic) => cache.refresh(topic)): Stop =>
      socket.join(room, (message) => message.type === 'changed' && void refresh(message.topic));
    // The office hears of every step of every ride, which on a busy day is several a second.
    const refreshRides = coalesce(async () => {
      await cache.refresh('rides');
      await new Promise<void>((resolve) => this.ports.clock.after(3 * SECOND, resolve));
    });
    const refreshOffice = (topic: Topic): Promise<void> =>
      topic === 'rides' ? refreshRides() : cache.refresh(topic);
    this.untilClosed(follow('everyone'));
    this.untilClosed(follow(`user:${session.user.id}`));
    let leaveOffice: Stop | undefined;
    this.untilClosed(
      reaction(
        () => session.user?.role === 'operator',
        (isOperator) => {
          leaveOffice?.();
          if (isOperator) leaveOffice = follow('operator', refreshOffice);
        },
        { fireImmediately: true },
      ),
    );
    socket.connect(session.token);
  }

  private close(): void {
    this.isOpen = false;
    this.session.markRestored(false);
    for (const stop of this.stops.splice(0)) stop();
    this.socket.disconnect();
    this.cache.queries.clear();
  }
}
