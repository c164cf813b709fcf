import { type } from 'arktype';

/** The booking that a notification opens. */
export const Target = type({
  targetType: "'ride' | 'tour' | 'order'",
  targetId: 'string',
  /** About a ride that its reader may yet drive, so it opens the driver's home instead. */
  'prospective?': 'boolean',
});
export type Target = typeof Target.infer;

/** Each is an Android channel, which people can silence apart from the others. */
export type PushChannel = 'bookings' | 'chat' | 'offers' | 'emergencies';

/** These break through a phone's focus modes. */
export const URGENT_CHANNELS: readonly string[] = ['offers', 'emergencies'] satisfies PushChannel[];

export const Notification = Target.merge({
  id: 'string',
  title: 'string',
  body: 'string',
  readAt: 'string | null',
  createdAt: 'string',
});
export type Notification = typeof Notification.infer;
