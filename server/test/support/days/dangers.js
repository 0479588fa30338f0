import { MINUTE } from '../measures.js';
import { effectOf, isFinished, isUnderWay } from './ground.js';
import { block, CREWS, isClosed, liesIn, PLACES } from './layout.js';

// A danger is { name, kind, place, job?, people, isCritical }. It must have a live alert of its `kind`, which its
// `people` see. One that `isDoubtful` is cause enough for an alert, but doesn't demand one. Its `causes` are its
// people, unless it names others.

const peopleOn = (stays) => stays.map(({ person }) => person);

const toPeople = (stays, danger) => stays.length > 0 && { people: peopleOn(stays), ...danger };

const airThat = (effect, { version }, { air }) => air.findLast((test) => effectOf(test, version) === effect);

const TO_WORK = {
  unauthorised({ stays }) {
    const refused = stays.filter(({ isUnauthorised }) => isUnauthorised);
    return toPeople(refused, { kind: 'no_permit', isCritical: true });
  },

  overstayed({ job, isCurrent, isActive, stays }, { now }) {
    const mayStay = ({ version }) =>
      (isCurrent && job.state === 'handback') || (isActive && version === job.inForce);
    const late = stays.filter((stay) => !stay.isUnauthorised && !mayStay(stay));
    return now() >= job.stoppedAt + 10 * MINUTE && toPeople(late, { kind: 'no_permit', isCritical: true });
  },

  overtime({ version, isActive, stays }, { now }) {
    const people = peopleOn(stays.filter(({ isUnauthorised }) => !isUnauthorised));
    const over = now() - version.plannedEnd;
    if (over <= 0 || (!isActive && people.length === 0)) return null;
    return { kind: 'overtime', people, isCritical: over >= 30 * MINUTE };
  },

  pastHours: ({ version, stays }, { now }) =>
    isClosed(version.place, now()) && toPeople(stays, { kind: 'outside_hours' }),

  barred({ job, version, isCurrent, isActive, stays }, { barred }) {
    const isStopped = isCurrent ? ['suspended', 'handback'].includes(job.state) : !isFinished(job);
    const stillInside = peopleOn(stays.filter(({ isUnauthorised }) => isStopped && !isUnauthorised));
    const people = (isActive ? CREWS[version.crew] : stillInside).filter((person) => barred.has(person));
    return people.length > 0 && { kind: 'expired_qualification', people, isCritical: true };
  },

  foulAir(work, ground) {
    const { job, stays } = work;
    const test = airThat('stops', work, ground);
    const isDoubtful = !isUnderWay(work);
    if (!test || (isDoubtful && (!job.hasStarted || isFinished(job)))) return null;
    // A job's own failure was news already, at its place.
    const causes = test.job === job ? [] : [test.at];
    return { kind: 'gas_test', people: peopleOn(stays), causes, isCritical: true, isDoubtful };
  },

  gasNearby(work, ground) {
    const test = airThat('warns', work, ground);
    if (!test || !isUnderWay(work) || airThat('stops', work, ground)) return null;
    return { kind: 'gas_test', people: peopleOn(work.stays), causes: [test.at] };
  },

  staleGasTest(work, ground) {
    const { job, version, stays } = work;
    const test = ground.gasTests.findLast((each) => each.job === job && each.place === version.place);
    const isStale = version.needsGasTest && ground.now() > test?.at + 120 * MINUTE;
    return isStale && !airThat('stops', work, ground) && toPeople(stays, { kind: 'gas_test' });
  },

  conflict(work, ground) {
    const others = ground.works.filter((other) => other.job !== work.job && isUnderWay(other));
    const clashes = (version) => block(work.version, version) && !ground.isOverridden(work.version, version);
    // People who went in under one version may also be doing the work of the one in force.
    const mayClash = ({ job, stays }) =>
      clashes(job.inForce) || stays.some(({ version }) => clashes(version));
    if (!isUnderWay(work) || !others.some(mayClash)) return null;
    const causes = others.filter(({ version }) => clashes(version)).map(({ job }) => job.id);
    // Whoever is there for work that is over has been told to leave for that reason.
    const isDoubtful = causes.length === 0 || !work.isCurrent || isFinished(work.job);
    return { kind: 'conflict', people: peopleOn(work.stays), causes, isCritical: true, isDoubtful };
  },
};

const TO_PLACES = {
  overCapacity(place, { stays }) {
    const inside = stays.filter(({ version }) => liesIn(version.place, place));
    return inside.length > PLACES[place].limit && toPeople(inside, { kind: 'over_capacity' });
  },

  failedGasTest(place, { air }) {
    const test = air.find((each) => each.place === place && each.isFailed);
    return test && { kind: 'gas_test', people: [], causes: [test.at], isCritical: true };
  },
};

export function dangersOn(ground) {
  const found = (finders, subject, where) =>
    Object.entries(finders).flatMap(([name, find]) => {
      const danger = find(subject, ground);
      return danger ? { name, ...where, ...danger } : [];
    });
  return [
    ...Object.keys(PLACES).flatMap((place) => found(TO_PLACES, place, { place })),
    ...ground.works.flatMap((work) => found(TO_WORK, work, { place: work.version.place, job: work.job })),
  ];
}

/** What tells a danger from the one that a safety officer acknowledged: it has come back, or has another cause. */
export const marksOf = ({ name, place, job, people, causes = ['itself', ...people] }) =>
  causes.map((cause) => [name, place, job?.id, cause].join(' '));
