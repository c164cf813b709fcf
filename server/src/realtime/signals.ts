/** A message between parts of the server. A lower feature sends it without knowing who listens. */
export interface Signal<Payload> {
  name: string;
  reach: 'this process' | 'every process';
  /** Never set: it only carries the type. */
  payload?: Payload;
}

/** An account's sessions, role or profile changed, so what is remembered of it is out of date. */
export const accountChanged: Signal<{ userId: string }> = {
  name: 'accountChanged',
  reach: 'every process',
};

/** Another process died, or the link to it was down, so what it announced may be lost. */
export const announcementsMissed: Signal<null> = {
  name: 'announcementsMissed',
  reach: 'this process',
};
