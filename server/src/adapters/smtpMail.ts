import { SECOND } from '@island-ride/core/time';
import { createTransport } from 'nodemailer';
import type { MailSender } from '../ports';
import { isLoopback, type ProductionSettings } from '../settings';

/** Someone is waiting for a sign-in code, and the app gives up after 15 s. */
const TIMEOUT = 6 * SECOND;

export function createSmtpMail({
  smtpUrl,
  mailFrom,
}: Pick<ProductionSettings, 'smtpUrl' | 'mailFrom'>): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    // A relay on this machine has no certificate for "localhost", and needs none.
    ...(isLoopback(smtpUrl) ? { ignoreTLS: true } : { requireTLS: true }),
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
