import type { Ports, TokenStore } from '@island-ride/app/src/ports';
import type { Role, User } from '@island-ride/core/accounts';
import { createApiClient } from '@island-ride/core/api';
import type { Point } from '@island-ride/core/places';
import { SECOND } from '@island-ride/core/time';
import { observable, runInAction } from 'mobx';
import { PANEL_PATH, type PanelNews, type SentCode, type Switches } from '../demo/panel';
import { ST_KITTS } from '../demo/places';
import { sampleShoreDay } from '../demo/shoreDay';
import type { Host } from './hosts';
import { PushTray } from './pushTray';
import { SimulatedGps } from './simulatedGps';

interface State {
  token: string | null;
  code?: SentCode;
  /** Unknown while the development server cannot be reached. */
  switches?: Switches;
  /** Counts the app's starts. It is null while the app is closed. */
  run: number | null;
}

/** The stand-ins that the app runs on, and what the panel can do with them. */
export class Demo {
  readonly state = observable<State>(
    { token: null, code: undefined, switches: undefined, run: 0 },
    undefined,
    { deep: false },
  );
  readonly tray = new PushTray();
  readonly gps: SimulatedGps;
  readonly ports: Ports;

  constructor(
    private readonly host: Host,
    ports: Ports,
  ) {
    this.gps = new SimulatedGps(host.memory);
    this.ports = {
      ...ports,
      location: this.gps.port,
      dutyLocation: this.gps.port,
      push: this.tray.port,
      tokenStore: this.watched(ports.tokenStore),
    };
    this.listen();
  }

  /** Closes the app, leaves a session where it looks for one, and opens it again. */
  async signInAs(role: Role, kept: Record<string, object> = {}): Promise<void> {
    const { storage, tokenStore } = this.ports;
    this.set({ run: null });
    try {
      const answer = await this.post('sign-in', { role });
      const { token, user } = (await answer.json()) as { token: string; user: User };
      await Promise.all([storage.clear(), this.tray.port.dismissAll()]);
      for (const [key, value] of Object.entries({ ...kept, user })) {
        await storage.setItem(key, JSON.stringify(value));
      }
      await tokenStore.write(token);
      this.host.forgetPage?.();
    } finally {
      this.set({ run: 0 });
    }
  }

  /** The rider, up at the fortress on a day ashore. */
  signInFromShip(): Promise<void> {
    this.gps.jumpTo(ST_KITTS.brimstoneHill);
    return this.signInAs('rider', { shoreDay: sampleShoreDay(Date.now()) });
  }

  /** The app reads its position and permission as it opens, so it is opened anew. */
  moveTo(point: Point | null): void {
    this.gps.jumpTo(point);
    this.set({ run: (this.state.run ?? 0) + 1 });
  }

  async driveToNextStop(): Promise<void> {
    const api = createApiClient({ ...this.ports, token: () => this.state.token });
    const drives = this.state.token !== null && (await api.drivers.application()).status !== null;
    const id = drives ? (await api.drivers.me()).rideId : null;
    if (!id) throw new Error('Accept a ride as a driver first.');
    this.gps.drive((await api.rides.leg({ id })).line);
  }

  async setSwitches(switches: Partial<Switches>): Promise<void> {
    await this.post('switches', switches);
  }

  private async post(path: string, body: object): Promise<Response> {
    const answer = await fetch(`${this.host.serverUrl}${PANEL_PATH}/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!answer.ok) throw new Error(((await answer.json()) as Error).message);
    return answer;
  }

  private listen(): void {
    const feed = new WebSocket(`${this.host.serverUrl.replace('http', 'ws')}${PANEL_PATH}/feed`);
    feed.onmessage = ({ data }: MessageEvent<string>) => {
      const { push, ...news } = JSON.parse(data) as PanelNews;
      if (push) this.tray.receive(push);
      this.set(news);
      this.gps.reportIfDue();
    };
    feed.onclose = () => {
      this.set({ switches: undefined });
      setTimeout(() => this.listen(), 3 * SECOND);
    };
  }

  private watched({ read, write, clear }: TokenStore): TokenStore {
    return {
      read: async () => {
        this.set({ token: await read() });
        return this.state.token;
      },
      write: (token) => write(token).then(() => this.set({ token, code: undefined })),
      clear: () => clear().then(() => this.set({ token: null })),
    };
  }

  private set(change: Partial<State>): void {
    runInAction(() => Object.assign(this.state, change));
  }
}
