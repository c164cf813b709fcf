import type { Mail, MailSender, Push, PushSender } from '@island-ride/server/ports';

export interface Mailbox extends MailSender {
  sent: Mail[];
  /** The newest sign-in code that went to an address. */
  codeFor: (email: string) => string | undefined;
}

/** The sign-in code that a mail carries, if it is one of those. */
export function codeIn({ subject }: Mail): string | undefined {
  return /^\d{6}(?= )/.exec(subject)?.[0];
}

export function createMailbox(onMail?: (mail: Mail) => void): Mailbox {
  const sent: Mail[] = [];
  return {
    sent,
    send(mail) {
      sent.push(mail);
      onMail?.(mail);
      return Promise.resolve();
    },
    codeFor: (email) =>
      sent
        .filter(({ to }) => to === email)
        .map(codeIn)
        .findLast(Boolean),
  };
}

export interface PushBox extends PushSender {
  sent: Push[];
}

export function createPushBox(onPush?: (push: Push) => void): PushBox {
  const sent: Push[] = [];
  const delivered = { status: 'delivered' } as const;
  return {
    sent,
    send(pushes) {
      sent.push(...pushes);
      for (const push of pushes) onPush?.(push);
      return Promise.resolve(pushes.map(() => delivered));
    },
    receipts: (tickets) => Promise.resolve(tickets.map(() => delivered)),
  };
}
