import type { Push } from '@island-ride/app/src/ports';
import type { Target } from '@island-ride/core/notifications';
import { SECOND } from '@island-ride/core/time';
import { action, makeObservable, observableRef } from 'mobx';
import { nanoid } from 'nanoid/non-secure';
import type { SentPush } from '../demo/panel';

const MOST_KEPT = 5;

/** Stands in for a phone's notification tray. */
export class PushTray {
  /** Newest first. */
  pushes: SentPush[] = [];
  private readonly token = `ExponentPushToken[${nanoid()}]`;
  private readonly listeners = new Set<(target: Target) => void>();

  readonly port: Push = {
    permission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    prepare: () => Promise.resolve(),
    token: () => Promise.resolve(this.token),
    onTap: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
    dismissAll: (about) => Promise.resolve(this.dismiss(about)),
  };

  constructor() {
    makeObservable<this, 'show'>(this, { pushes: observableRef, show: action });
  }

  receive(push: SentPush): void {
    if (push.token !== this.token) return;
    this.show([push, ...this.pushes].slice(0, MOST_KEPT));
    const expire = (): void => this.show(this.pushes.filter((other) => other !== push));
    if (push.ttlSeconds) setTimeout(expire, push.ttlSeconds * SECOND);
  }

  tap(push: SentPush): void {
    this.dismiss(push);
    for (const listener of this.listeners) listener(push);
  }

  private dismiss(about?: Pick<Target, 'targetId'>): void {
    this.show(this.pushes.filter(({ targetId }) => about && targetId !== about.targetId));
  }

  private show(pushes: SentPush[]): void {
    this.pushes = pushes;
  }
}
