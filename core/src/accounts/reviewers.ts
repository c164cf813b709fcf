import { type } from 'arktype';

/** `.invalid` is reserved, so no real person can own an address here. */
export const REVIEWER_DOMAIN = 'review.invalid';

export const MAX_REVIEW_DAYS = 60;

export function isReviewerEmail(email: string): boolean {
  return email.endsWith(`@${REVIEWER_DOMAIN}`);
}

export const NewReviewer = type({ days: `1 <= number.integer <= ${MAX_REVIEW_DAYS}` });

/** An account made for an app store's reviewer, who has no mailbox to get a code from. */
export const Reviewer = type({ userId: 'string', email: 'string', endsAt: 'string' });
export type Reviewer = typeof Reviewer.infer;
