import { areNear, PERFORMERS, liesIn } from './layout.js';
import { isBelieved, stayOf } from './presence.js';

const staysBy = (facts) => PERFORMERS.flatMap((person) => stayOf(person, facts) ?? []);

export const isFinished = ({ state }) => ['closed', 'cancelled'].includes(state);

export const isUnderWay = ({ isActive, stays }) => isActive || stays.length > 0;

/** What a gas test means for work under a version: it 'stops' it, 'warns' it, or neither. */
export function effectOf(test, { place, hasLelLimit }) {
  const ignites = test.lel > 0 && hasLelLimit;
  if (liesIn(place, test.place)) return (test.isFailed || ignites) && 'stops';
  return test.isFailed && areNear(place, test.place) && (ignites ? 'stops' : 'warns');
}

/**
 * The model: what has happened on the ground, as far as word of it has reached the server. From the server it takes
 * only whether each request went through.
 *
 * A job is a permit, { id, state, inForce, latest, hasStarted, isHeld, stoppedAt }, and each of its versions is
 * { number, type, place, crew, needsGasTest, hasLelLimit, plannedEnd, approvedAt }.
 */
export class Ground {
  jobs = [];
  facts = [];
  gasTests = [];
  overrides = [];
  barred = new Set();

  constructor(now) {
    this.now = now;
  }

  get stays() {
    return staysBy(this.facts);
  }

  /** Each job under the version in force, and again under any other work, place or crew that people went in for. */
  get works() {
    const { stays } = this;
    return this.jobs.flatMap((job) => {
      const governing = ({ version }) =>
        ['type', 'place', 'crew'].every((part) => version[part] === job.inForce[part])
          ? job.inForce
          : version;
      const inside = stays.filter((stay) => stay.job === job);
      return [...new Set([job.inForce, ...inside.map(governing)])].map((version) => ({
        job,
        version,
        isCurrent: version === job.inForce,
        isActive: version === job.inForce && job.state === 'active',
        stays: inside.filter((stay) => governing(stay) === version),
      }));
    });
  }

  /** The latest test of each place, oldest first. */
  get air() {
    return this.gasTests.filter(
      (test) => test === this.gasTests.findLast(({ place }) => place === test.place),
    );
  }

  jobsIn(...states) {
    return this.jobs.filter(({ state }) => states.includes(state));
  }

  isOverridden(...versions) {
    return this.overrides.some((pair) => versions.every((version) => pair.includes(version)));
  }

  move(job, state) {
    if (job.state === 'active') job.stoppedAt = this.now();
    Object.assign(job, { state, isHeld: false, hasStarted: job.hasStarted || state === 'active' });
  }

  /** Until it is approved, a version changes nothing about work that has started. */
  propose(job, version) {
    job.latest = version;
    if (!job.hasStarted) job.inForce = version;
  }

  suspendWhere(isReached) {
    for (const job of this.jobs) if (job.state === 'active' && isReached(job)) this.move(job, 'suspended');
  }

  testGas(test) {
    this.gasTests.push({ ...test, at: this.now() });
    this.suspendWhere((job) => effectOf(test, job.inForce) === 'stops');
  }

  /** That also goes for whoever is counted elsewhere only by a check-in that nobody can date. */
  confirmEveryoneOut(job) {
    const dated = this.facts.filter((fact) => !fact.version || isBelieved(fact));
    for (const stay of [...this.stays, ...staysBy(dated)])
      if (stay.job === job) this.receive({ person: stay.person, job, checkIn: stay.checkIn });
  }

  /** A request that was sent at once counts at the server's time. */
  receive(fact, { queued, ...details } = {}) {
    const arrivedAt = this.now();
    this.facts.push(Object.assign(fact, { ...details, arrivedAt, at: queued ? fact.at : arrivedAt }));
  }
}
