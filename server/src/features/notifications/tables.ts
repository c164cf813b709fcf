import type { PushChannel, Target } from '@island-ride/core/notifications';
import type { Generated, GeneratedAlways } from 'kysely';

export type DeliveryStep = 'push' | 'receipt' | 'mail';

declare module '../../db/tables' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      user_id: string;
      about_user_id: string | null;
      title: string;
      body: string;
      target_type: Target['targetType'];
      target_id: string;
      prospective: boolean;
      channel: PushChannel;
      /** It goes by e-mail after all if the account's devices all turn out to be gone. */
      mail_if_unpushed: Generated<boolean>;
      expires_at: Date | null;
      read_at: Date | null;
      created_at: Date;
    };
    /** What is still to do to get one notification to one device or mailbox. */
    deliveries: {
      seq: GeneratedAlways<number>;
      notification_id: string;
      step: DeliveryStep;
      session_id: string | null;
      ticket: string | null;
      attempts: Generated<number>;
      due_at: Date;
    };
  }
}
