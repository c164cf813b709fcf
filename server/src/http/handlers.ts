import type { Route } from '@island-ride/core/protocol';
import type { Caller } from '../caller';

/** A request that came with an Idempotency-Key. */
export interface Attempt {
  userId: string;
  key: string;
  fingerprint: Buffer;
}

export interface Call<Input, Who = Caller> {
  input: Input;
  caller: Who;
  attempt: Attempt | undefined;
  ip: string;
}

/** One function for each route of a part of the contract. A `File` is sent as a download. */
export type Handlers<Group> = {
  [Key in keyof Group]: Group[Key] extends Route<infer Who, infer _Sent, infer Input, infer Answer>
    ? (call: Call<Input, Who extends 'anyone' ? null : Caller>) => Answer | Promise<Answer>
    : Handlers<Group[Key]>;
};
