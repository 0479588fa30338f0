import { CHAIN_START, eventHash } from '../core/audit.js';
import { hashOf } from '../core/hashes.js';
import { groupBy, indexById } from '../db/rows.js';
import { proofHolds } from '../signatures/proof.js';
import { fitsSeal, kindOf } from './seals.js';

// The checks that a whole plant and a single evidence file share. Each throws at the first record that fails.

export class BadRecord extends Error {}

export function expectThat(holds, complaint) {
  if (!holds) throw new BadRecord(complaint);
}

export const eventName = ({ seq, type }) => `Event ${seq} (${type})`;

export function recordName(kind, { id, number, name }) {
  if (kind === 'permit' && number) return `Permit ${number} (${id})`;
  // A signature's name is its signer's.
  return `The ${kind.replace('_', ' ')} ${id}${name && kind !== 'signature' ? ` (${name})` : ''}`;
}

export const checkEventHash = (event) =>
  expectThat(
    eventHash(event) === event.hash,
    `${eventName(event)} was changed or moved: its hash does not fit.`,
  );

export function checkFollows(event, previous) {
  expectThat(event.seq === previous.seq + 1, `Event ${previous.seq + 1} is missing.`);
  checkEventHash(event);
  expectThat(
    event.previousHash === previous.hash,
    `${eventName(event)} does not follow the event before it.`,
  );
}

export const checkFollowsInPermit = (event, previous = CHAIN_START) =>
  expectThat(
    event.data.previousOfPermit === previous.hash,
    `${eventName(event)} does not follow the permit's event before it: one is missing or out of order.`,
  );

/** `lastEvent` is the latest event that sealed the record. */
export function checkSeal(kind, record, lastEvent, fits = fitsSeal) {
  expectThat(lastEvent, `${recordName(kind, record)} has no event in the audit trail.`);
  expectThat(
    fits(kind, record, lastEvent.data),
    `${recordName(kind, record)} was changed after event ${lastEvent.seq}, or a later event is missing.`,
  );
}

export const foundChangedIn = (events) => events.filter(({ data }) => data.foundChanged);

/** These stay in the chain for good, so they are checked last and all named, and hide nothing that came later. */
export function checkNoneWasFoundChanged(events) {
  const lines = events.map(
    (event) =>
      `${recordName(kindOf(event), { id: event.subjectId })} was changed outside Work Permit before event ${event.seq}.`,
  );
  expectThat(lines.length === 0, [...lines, 'Everything else fits.'].join('\n'));
}

/** `events` are those of one permit. Its frozen versions and its trail must name exactly the same contents. */
export function checkVersions(permit, versions, events) {
  const name = recordName('permit', permit);
  const frozen = events.filter(({ data }) => data.contentHash);
  for (const { version, content, contentHash, submittedAt, approvedAt } of versions) {
    const ofVersion = frozen.filter(({ data }) => data.version === version);
    const timeOf = (type) => ofVersion.find((event) => event.type === type)?.at ?? null;
    const isIntact =
      hashOf(content) === contentHash &&
      ofVersion.length > 0 &&
      ofVersion.every(({ data }) => data.contentHash === contentHash) &&
      submittedAt === timeOf('permit.submitted') &&
      approvedAt === timeOf('permit.approved');
    expectThat(isIntact, `${name}: version ${version} was changed.`);
  }
  for (const { data } of frozen) {
    expectThat(
      versions.some(({ version }) => version === data.version),
      `${name}: version ${data.version} is missing.`,
    );
  }
}

async function checkSignature(signature, { key, permit, versions }) {
  const name = `The ${signature.step} signature ${signature.id} by ${signature.name} on ${permit?.number ?? signature.permitId}`;
  expectThat(
    key && key.userId === signature.signed?.userId,
    `${name} was not made with a key of its signer: see the signing key ${signature.keyId}.`,
  );
  // A key or a proof can be spoiled so badly that it cannot even be tried.
  expectThat(
    await proofHolds(key, signature).catch(() => false),
    `${name} was altered: its proof does not fit the signing key ${key.id}.`,
  );
  expectThat(
    versions.some(({ contentHash }) => contentHash === signature.signed.contentHash),
    `${name} is for content that the permit never had.`,
  );
}

export async function checkSignatures(signatures, { keys, permits, versions }) {
  const [keysById, permitsById] = [indexById(keys), indexById(permits)];
  const versionsOf = groupBy(versions, 'permitId');
  for (const signature of signatures) {
    await checkSignature(signature, {
      key: keysById.get(signature.keyId),
      permit: permitsById.get(signature.permitId),
      versions: versionsOf(signature.permitId),
    });
  }
}
