// How a signature, check-in or check-out changes a permit, for the time before the server's own copy shows it.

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
  const others = permit.checkIns.filter((each) => !isKnown(each));
  const known = permit.checkIns.find(isKnown);
  if (known && (known.id === id || (known.version === version && !known.unauthorised))) return permit;
  return {
    ...permit,
    checkIns: [...others, checkIn],
    ...(permit.state === 'approved' && !refusal && { expectedState: 'active' }),
  };
}

const withCheckOut = (permit, { body }, unconfirmed) =>
  checkOutWhere(permit, ({ id }) => id === body.checkInId, body.at, unconfirmed);

const EFFECTS = {
  signature: withSignature,
  check_in: withCheckIn,
  check_out: withCheckOut,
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
