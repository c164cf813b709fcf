import { type } from 'arktype';

export const PaymentMethod = type("'card' | 'cash'");
export type PaymentMethod = typeof PaymentMethod.infer;

export const PaymentState = type("'pending' | 'paid' | 'failed'");
export type PaymentState = typeof PaymentState.infer;
