import { type Out, type Type, type } from 'arktype';

export const Id = type('string.uuid').pipe((id) => id.toLowerCase());

const isInThisEra = (time: string): boolean => /^2\d{3}-/.test(time) && Date.parse(time) > 0;

/** Every fix comes like this, and is not worth writing out again. */
const AS_WE_WRITE_IT = /^.{10}T(?!24).{8}\.\d{3}Z$/;

/** A time that a client sends. It must name its zone; it comes out in UTC. */
export const Instant = type('string.date.iso')
  .narrow(
    (time, ctx) =>
      (isInThisEra(time) && /T.+(Z|[+-]\d\d:\d\d)$/.test(time)) || ctx.mustBe('a date and time'),
  )
  .pipe((time) => (AS_WE_WRITE_IT.test(time) ? time : new Date(time).toISOString()));

/** A day on the islands: `2027-01-08`. */
export const Day = type('string.date.iso').narrow(
  (day, ctx) => (isInThisEra(day) && /^\d{4}-\d\d-\d\d$/.test(day)) || ctx.mustBe('a date'),
);

/** A time of day on the islands: `09:00`. */
export const TimeOfDay = type(/^([01]\d|2[0-3]):[0-5]\d$/).describe('a time of day');

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

type Text = Type<(typed: string) => Out<string>>;

/** Words that a person typed, trimmed. An emoji counts as one character. */
export function text(maxCharacters: number): Text {
  const isTooLong = (typed: string): boolean =>
    typed.length > 2 * maxCharacters || Array.from(typed).length > maxCharacters;

  return type('string')
    .narrow((typed, ctx) =>
      isTooLong(typed.trim())
        ? ctx.reject({ code: 'maxLength', rule: maxCharacters })
        : !UNSTORABLE.test(typed) || ctx.mustBe('plain text'),
    )
    .pipe((typed) => typed.trim());
}

export function requiredText(maxCharacters: number): Text {
  return text(maxCharacters).to('string > 0');
}

export const ById = type({ id: Id });
export const ByUserId = type({ userId: Id });
