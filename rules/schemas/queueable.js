import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { STEPS } from '../signers.js';
import { field, record } from './fields.js';

// What a device sends from the field. These get their id on the device and may wait in its queue.

const queueable = { id: field.id('id'), queued: field.flag('queued').default(false) };
const epoch = field.integer('epoch', 0, Number.MAX_SAFE_INTEGER);
const position = { lat: field.latitude().nullish(), lng: field.longitude().nullish() };

export const checkInSchema = record({
  ...queueable,
  ...position,
  permitId: field.id('permit'),
  forUserId: field.optional(field.id('crew member')),
  epoch,
  accuracy: field.number('accuracy', 0, 1e8).nullish(),
  at: field.instantText('time'),
  mocked: field.flag('mocked').nullish(),
  fixAgeMs: field.number('age of the fix', -1e14, 1e14).nullish(),
});

export const checkOutSchema = record({
  ...queueable,
  checkInId: field.id('check-in'),
  at: field.instantText('time'),
  reason: field.optional(field.text('reason', LIMITS.note)),
});

export const stopWorkSchema = record({
  ...queueable,
  id: queueable.id.optional(),
  at: field.instantText('time').optional(),
  reason: field.text('reason', LIMITS.note),
});

const isCoordinate = (value) => typeof value === 'number' && Math.abs(value) <= 1e6;
// A pad may record more, such as pressure. All of it is signed, so it must be fit to hash.
const isReading = ([name, value]) => /^\w+$/.test(name) && Number.isFinite(value);
const isPoint = (point) =>
  isCoordinate(point?.x) && isCoordinate(point.y) && 't' in point && Object.entries(point).every(isReading);

const strokes = z
  .array(z.array(z.any(), 'Each stroke must be a list of points.'), 'Strokes must be a list of strokes.')
  .refine((all) => all.length <= LIMITS.strokePoints && all.flat().length <= LIMITS.strokePoints, {
    error: `Strokes must have at most ${LIMITS.strokePoints} points.`,
    abort: true,
  })
  .refine(
    (all) => all.flat().every(isPoint),
    'Each point of the strokes must have x, y and t, and hold only numbers.',
  )
  .meta({ description: 'Strokes of points {x, y, t}' });

const hash = (label) => field.verbatim(label, 64);
const ids = (label) => field.list(label, field.id(`each entry of ${label}`), 1000).optional();

// Nothing that is signed may be trimmed or reordered on its way in, or the proof would no longer fit.
export const signatureSchema = record({
  ...queueable,
  ...position,
  epoch,
  contentHash: hash('content hash'),
  step: field.choice('step', STEPS),
  statement: field.verbatim('statement', LIMITS.note),
  declared: z
    .object(
      {
        note: field.verbatim('note', LIMITS.note).optional(),
        confirmedOut: ids('people confirmed out'),
        conflicts: ids('conflicts'),
        witnessFor: field.id('crew member').optional(),
      },
      'Declared must be an object.',
    )
    .default({}),
  userId: field.id('signer'),
  signedAt: field.instantText('time of signing'),
  strokes,
  deviceId: field.id('device id'),
  hash: hash('hash'),
  proof: field.verbatim('proof', 2000),
  passkey: record({
    credentialId: field.verbatim('credential id', 2000),
    authenticatorData: field.verbatim('authenticator data', 4000),
    clientDataJSON: field.verbatim('client data', 4000),
  }).optional(),
  biometricOk: field.flag('biometric check').default(false),
  rooted: field.flag('rooted').default(false),
});
