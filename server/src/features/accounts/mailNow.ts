import { accountRefusals, isReviewerEmail } from '@island-ride/core/accounts';
import type { Mail, Ports } from '../../ports';

/** For an e-mail that somebody is waiting for: a failure is told to them, and not retried. */
export async function mailNow({ mail, log }: Ports, message: Mail): Promise<void> {
  if (isReviewerEmail(message.to)) throw accountRefusals.NOT_FOR_REVIEWERS();
  try {
    await mail.send(message);
  } catch (error) {
    // Only the code, since the message can quote the address.
    log.warn({ reason: (error as NodeJS.ErrnoException).code }, 'An e-mail was not sent');
    throw accountRefusals.MAIL_NOT_SENT();
  }
}
