import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';

// Signs as an outside program would, from the published interface and with none of the product's own code.

/** RFC 8785: keys in UTF-16 order, and everything else as JavaScript spells it. */
export function canonical(value) {
  if (Array.isArray(value)) return `[${value.map(canonical).join(',')}]`;
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  const members = Object.keys(value)
    .filter((key) => value[key] !== undefined)
    .sort()
    .map((key) => `${JSON.stringify(key)}:${canonical(value[key])}`);
  return `{${members.join(',')}}`;
}

export const hashOf = (value) => createHash('sha256').update(canonical(value)).digest('hex');

export const SIGNED_FIELDS = [
  'contentHash',
  'step',
  'statement',
  'declared',
  'userId',
  'signedAt',
  'strokes',
  'lat',
  'lng',
  'deviceId',
];

export const signedFieldsOf = (record) =>
  Object.fromEntries(SIGNED_FIELDS.map((name) => [name, record[name]]));

export const scrawl = (points = 24) => [
  Array.from({ length: points }, (_, step) => ({
    x: 10 + step * 8,
    y: Math.round(60 + 30 * Math.sin(step * 0.9)),
    t: step * 16,
  })),
];

/** A phone's key. `prove(signed)` gives the fields that make a request of what is signed. */
export function newDeviceKey({ deviceId = randomUUID(), namedCurve = 'P-256' } = {}) {
  const pair = generateKeyPairSync('ec', { namedCurve });
  return {
    deviceId,
    publicKey: pair.publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    prove: (signed) => ({
      hash: hashOf(signed),
      proof: sign('sha256', Buffer.from(canonical(signed)), {
        key: pair.privateKey,
        dsaEncoding: 'ieee-p1363',
      }).toString('base64'),
    }),
  };
}
