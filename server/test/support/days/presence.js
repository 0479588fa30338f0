// Who is inside, by the facts that have reached the server. It is written from docs/rules.md, and shares nothing with
// the product's own reckoning.
//   check-in:  { id, person, job, version, at, arrivedAt, isRefused }
//   check-out: { person, job, checkIn?, at, arrivedAt }
// Facts are listed in the order of their arrival, which also orders those of one instant.

export const isBelieved = (fact) =>
  fact.at <= fact.arrivedAt &&
  fact.at >= (fact.version?.approvedAt ?? (fact.checkIn ? timeOf(fact.checkIn) : -Infinity));

const timeOf = (fact) => (isBelieved(fact) ? fact.at : fact.arrivedAt);

/** The stay that a person is on, as { person, job, version, isUnauthorised }, or null if they are out. */
export function stayOf(person, facts) {
  const known = facts.filter((fact) => fact.person === person && facts.includes(fact.checkIn ?? fact));
  const inTimeOrder = known.toSorted((a, b) => timeOf(a) - timeOf(b));
  const checkOuts = known.filter(({ version }) => !version);
  const naming = (checkIn) => checkOuts.filter((checkOut) => checkOut.checkIn === checkIn);

  const isOver = (checkIn) =>
    naming(checkIn).length > 0 ||
    inTimeOrder
      .slice(inTimeOrder.indexOf(checkIn))
      .some((later) => checkOuts.includes(later) && later.job === checkIn.job && isBelieved(later));
  // Nobody can tell when such a stay was, so it says nothing of where its person is now.
  const isTimeless = (checkIn) =>
    naming(checkIn).length > 0 && ![checkIn, ...naming(checkIn)].some(isBelieved);

  const checkIns = inTimeOrder.filter((fact) => fact.version && !isTimeless(fact));
  const last = checkIns.at(-1);
  if (!last || isOver(last)) return null;
  const before = checkIns.findLastIndex((checkIn) => checkIn.version !== last.version || isOver(checkIn));
  const isUnauthorised = checkIns.slice(before + 1).every(({ isRefused }) => isRefused);
  return { person, job: last.job, version: last.version, checkIn: last, isUnauthorised };
}
