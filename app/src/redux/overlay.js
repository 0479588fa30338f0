import { WORKABLE_STATES } from '@work-permit/rules';

// How a signature, check-in, check-out or stop changes a permit, for the time before the server's own copy shows it.

function checkOutWhere(permit, leaves, outAt, unconfirmed) {
  const ends = (checkIn) => !checkIn.outAt && leaves(checkIn);
  if (!permit.checkIns.some(ends)) return permit;
  const checkIns = permit.checkIns.map((checkIn) =>
    ends(checkIn) ? { ...checkIn, outAt, outUnconfirmed: unconfirmed } : checkIn,
  );
  return { ...permit, checkIns };
}

function withSignature(permit, { id, permitId, version, user, person, body }, unconfirmed) {
  if (permit.id !== permitId || permit.version !== version) return permit;
  if (permit.signatures.some((signature) => signature.id === id)) return permit;
  const { step, signedAt, declared } = body;
  const signer = { userId: user.id, name: user.name, forUserId: person.id, forName: person.name };
  const signature = { id, step, ...signer, at: signedAt, signedAt, declared, unconfirmed };
  const leaving = step === 'close' ? [user.id] : (declared.confirmedOut ?? []);
  return checkOutWhere(
    {
      ...permit,
      signatures: [...permit.signatures, signature],
      ...(step === 'close' && { expectedState: 'handback' }),
    },
    ({ userId }) => leaving.includes(userId),
    signedAt,
    unconfirmed,
  );
}

function withCheckIn(permit, { id, permitId, version, person, body, refusal }, unconfirmed) {
  if (permit.id !== permitId)
    return checkOutWhere(permit, ({ userId }) => userId === person.id, body.at, unconfirmed);
  const isKnown = (checkIn) => checkIn.id === id || (checkIn.userId === person.id && !checkIn.outAt);
  const checkIn = {
    id,
    userId: person.id,
    name: person.name,
    version,
    inAt: body.at,
    outAt: null,
    unauthorised: Boolean(refusal),
    unconfirmed,
  };
  const known = permit.checkIns.find(isKnown);
  if (known && (known.id === id || (known.version === version && !known.unauthorised))) return permit;
  return {
    ...permit,
    checkIns: [
      ...permit.checkIns.map((each) => (each === known ? { ...each, outAt: body.at } : each)),
      checkIn,
    ],
    ...(permit.state === 'approved' && !refusal && { expectedState: 'active' }),
  };
}

function withCheckOut(permit, { permitId, person, body }, unconfirmed) {
  const ends = ({ id, userId, inAt }) =>
    id === body.checkInId || (permit.id === permitId && userId === person.id && inAt < body.at);
  return checkOutWhere(permit, ends, body.at, unconfirmed);
}

function withStop(permit, { permitId, body }, unconfirmed) {
  const { state, heldAt } = asExpected(permit);
  if (permit.id !== permitId || heldAt || !WORKABLE_STATES.includes(state)) return permit;
  return {
    ...permit,
    ...(state === 'active' ? { expectedState: 'suspended' } : { heldAt: body.at }),
    epoch: permit.epoch + 1,
    stateReason: body.reason,
    stopUnconfirmed: unconfirmed,
  };
}

const EFFECTS = {
  signature: withSignature,
  check_in: withCheckIn,
  check_out: withCheckOut,
  stop: withStop,
  attempt: (permit) => permit,
};

export const withItem = (permit, item, { unconfirmed }) => EFFECTS[item.kind](permit, item, unconfirmed);

export const withQueue = (permit, items) =>
  items.reduce((laidOver, item) => withItem(laidOver, item, { unconfirmed: true }), permit);

/**
 * Queued is not authorised, so a screen shows the state that the server last gave. The rules, though, must
 * judge the next action as the server will: after everything queued before it.
 */
export const asExpected = (permit) => ({ ...permit, state: permit.expectedState ?? permit.state });
