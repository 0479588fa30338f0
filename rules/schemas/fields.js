import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { toIso } from '../plantTime.js';
import { capitalised, uniqueNames } from '../text.js';

// Building blocks for inputs. Each takes the field's name in plain words, so that every error is a sentence.

const must = (label, what) => `${capitalised(label)} must ${what}.`;
const required = (label) => `${capitalised(label)} is required.`;
const expecting = (label, what) => ({
  error: ({ input }) => (input == null || input === '' ? required(label) : must(label, `be ${what}`)),
});

// Neither a database nor a hash can take a NUL or half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /\u0000|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

/** Text that is kept to the letter, as signed text must be. */
const verbatim = (label, max = LIMITS.name) =>
  z
    .string(expecting(label, 'text'))
    .max(max, { error: must(label, `be at most ${max} characters long`), abort: true })
    .refine((value) => !UNSTORABLE.test(value), must(label, 'not contain unprintable characters'));

const text = (label, max) => verbatim(label, max).trim().min(1, required(label));

const list = (label, item, max = LIMITS.listItems) =>
  z.preprocess(
    // Cut first, so that an oversized list is refused without being read.
    (value) => (Array.isArray(value) ? value.slice(0, max + 1) : value),
    z.array(item, expecting(label, 'a list')).max(max, must(label, `have at most ${max} entries`)),
  );

function number(label, min, max) {
  const range = must(label, `be between ${min} and ${max}`);
  return z.number(expecting(label, 'a number')).min(min, range).max(max, range);
}

const id = (label) => verbatim(label, 100).min(1, required(label));

/** An instant as it was spelled. */
const instantText = (label) =>
  z.iso
    .datetime({
      offset: true,
      ...expecting(label, 'a date and time with its zone, like 2027-03-14T08:00:00Z'),
      abort: true,
    })
    .refine((value) => value >= '1900' && value < '3000', must(label, 'lie between the years 1900 and 2999'));

export const field = {
  verbatim,
  text,
  list,
  number,
  id,
  instantText,
  instant: (label) => instantText(label).transform(toIso),
  integer: (label, min, max) => number(label, min, max).int(must(label, 'be a whole number')),
  token: (label) => id(label).regex(/^[\w-]{16,}$/, must(label, 'be at least 16 letters, digits or hyphens')),
  flag: (label) => z.boolean(expecting(label, 'true or false')),
  choice: (label, values) => z.enum(values, expecting(label, `one of: ${values.join(', ')}`)),
  date: (label) => z.iso.date(expecting(label, 'a date like 2027-03-14')),
  timeOfDay: (label) => z.iso.time({ precision: -1, ...expecting(label, 'a time like 06:00') }),
  email: (label = 'e-mail') =>
    text(label, 254)
      .toLowerCase()
      .regex(/^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$/, must(label, 'be an address like name@example.com')),
  latitude: () => number('latitude', -90, 90),
  longitude: () => number('longitude', -180, 180),
  names: (label, max) => list(label, text(`each entry of ${label}`, max)).transform(uniqueNames),
  ids: (label, max) => list(label, id(`each entry of ${label}`), max).transform((ids) => [...new Set(ids)]),
  /** May be left out, and is cleared by null or by an empty box. */
  optional: (schema) =>
    z
      .preprocess(
        (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
        schema.nullish(),
      )
      .optional(),
};

export const record = (shape) => z.object(shape, 'The request must be a JSON object.');

/** The same fields for a PATCH: all may be left out, and then none falls back to its default. */
export const changesTo = (schema) =>
  record(
    Object.fromEntries(
      Object.entries(schema.shape).map(([name, rule]) => [
        name,
        (rule instanceof z.ZodDefault ? rule.unwrap() : rule).optional(),
      ]),
    ),
  );

/** The first sentence for each field that has an issue. */
export function errorsByField(issues) {
  const errors = {};
  for (const { path, message } of issues) errors[path[0] ?? ''] ??= message;
  return errors;
}

export const fieldErrors = (schema, values) => errorsByField(schema.safeParse(values).error?.issues ?? []);
