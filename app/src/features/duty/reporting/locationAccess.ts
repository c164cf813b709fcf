import { makeAutoObservable, runInAction } from 'mobx';
import { type Client, defineStore, useClient } from '../../../api';
import { useText } from '../../../i18n';
import type { Permission } from '../../../ports';
import type { ActionButtonProps } from '../../../ui';
import { reportingText } from './text';

const AGREED_KEY = 'agreedToDutyLocation';

/** Whether the driver has allowed their position to be shared while they are on duty. */
class LocationAccess {
  /** Null until the phone has been asked. */
  permission: Permission | null = null;

  constructor(private readonly client: Client) {
    makeAutoObservable(this);
  }

  async check(): Promise<void> {
    const { ports, storage } = this.client;
    const permission = await ports.dutyLocation.permission();
    // Allowing location to book a ride is not agreeing to be followed with the app closed.
    const mustAgree =
      permission === 'granted' &&
      ports.dutyLocation.service &&
      !(await storage.getItem(AGREED_KEY));
    runInAction(() => (this.permission = mustAgree ? 'undetermined' : permission));
  }

  /** Call it only after the disclosure has been accepted. */
  async request(): Promise<Permission> {
    const { ports, storage } = this.client;
    await storage.setItem(AGREED_KEY, 'yes');
    const permission = await ports.dutyLocation.requestPermission();
    runInAction(() => (this.permission = permission));
    return permission;
  }
}

export const useLocationAccess = defineStore((client) => new LocationAccess(client));

/** What the driver reads, and must accept, before the system asks for their location. */
export function useDisclosure(): ActionButtonProps['confirm'] {
  const { service } = useClient().ports.dutyLocation;
  const { title, onPhone, inBrowser, ends, agree } = useText(reportingText).disclosure;
  return {
    title,
    message: `${service ? onPhone : inBrowser}\n\n${ends}`,
    label: agree,
    kind: 'primary',
  };
}
