import { makeAutoObservable, runInAction } from 'mobx';
import { type Client, defineStore } from '../../api';
import type { Permission } from '../../ports';
import { notificationsText } from './text';

/** Whether pushes reach this device, and keeping the server told of its token. */
class Pushes {
  /** Null in a browser, and until the phone has been asked. */
  permission: Permission | null = null;
  isRegistered = false;

  constructor(private readonly client: Client) {
    makeAutoObservable(this);
  }

  /** On a phone that could have them. */
  get areOff(): boolean {
    return this.permission !== null && this.permission !== 'granted';
  }

  /** Call it when the use of pushes is plain: after a booking, or on going online. */
  ask(): void {
    void this.sync({ mayAsk: true });
  }

  async sync({ mayAsk }: { mayAsk: boolean }): Promise<void> {
    const { api, ports, session } = this.client;
    const { push } = ports;
    if (!push) return;
    try {
      await push.prepare(notificationsText[session.language].channels);
      let permission = await push.permission();
      if (mayAsk && permission === 'undetermined') permission = await push.requestPermission();
      runInAction(() => (this.permission = permission));

      // With no token the server sends e-mail instead, so it must hear of a refusal too.
      const pushToken = permission === 'granted' ? await push.token() : null;
      await api.accounts.setPushToken({ pushToken });
      runInAction(() => (this.isRegistered = pushToken !== null));
    } catch {
      // Getting a token needs a connection. Bookings polls meanwhile, and the watcher tries again.
      runInAction(() => (this.isRegistered = false));
    }
  }
}

export const usePushes = defineStore((client) => new Pushes(client));
