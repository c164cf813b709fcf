import type { Translated } from '@island-ride/core/language';

/** A sentence in each language for every code of a table. `{name}` is filled from a refusal's data. */
export type Wordings<Refusals> = Translated<Record<keyof Refusals, string>>;
