import { HOUR, idsOf } from '../measures.js';
import { isFinished } from './ground.js';
import { CREWS, PLACES, TYPES } from './layout.js';
import { recordGasTest } from './plantMoves.js';

// What staff do with permits, always with a signal. The model follows a request only once it has gone through.

const JOBS_AT_ONCE = 3;

// Work that can get in each other's way comes up most.
const CHOICES = {
  type: ['hot', 'confined', ...Object.keys(TYPES)],
  place: ['tank', 'tank', ...Object.keys(PLACES)],
  crew: Object.keys(CREWS),
};

const inWords = ({ type, place, crew }) => `${type} work at the ${place} by the ${crew} crew`;

function fieldsOf({ plant, people, places, types }, { type, place, crew }) {
  const performers = CREWS[crew].map((name) => people[name]);
  const fields = { type: types[type], location: places[place], crewLeadId: performers[0].id };
  return plant.permitFields({ ...fields, crew: performers });
}

function versionOf({ ground }, { type, place, crew }, { version: number }, job) {
  const kept = job?.hasStarted ? job.inForce : {};
  const needsGasTest = TYPES[type].gasTestRequired || kept.needsGasTest;
  const hasLelLimit = type === 'hot' || kept.hasLelLimit;
  return { number, type, place, crew, needsGasTest, hasLelLimit, plannedEnd: ground.now() + 4 * HOUR };
}

async function getReady(day, job) {
  const { plant, ground, people } = day;
  if (job.state === 'draft') await people.issuer.act('submit', job);
  ground.move(job, 'submitted');
  const seen = await plant.approve(job);
  ground.move(job, 'approved');
  job.inForce = Object.assign(job.latest, { approvedAt: ground.now() });
  for (const name of CREWS[job.inForce.crew]) await people[name].sign(job, 'accept', { seen });
  if (job.inForce.needsGasTest) await recordGasTest(day, { job }, 'clean');
}

async function issue(day, pick) {
  const { ground } = day;
  const running = ground.jobs.filter((job) => !isFinished(job) && job.latest.plannedEnd > ground.now());
  if (running.length >= JOBS_AT_ONCE) return;
  const terms = { type: pick(CHOICES.type), place: pick(CHOICES.place), crew: pick(CHOICES.crew) };
  const name = `job ${ground.jobs.length + 1}`;
  day.tell(`The issuer issues ${name}: ${inWords(terms)}`);
  const draft = await day.people.issuer.post('/permits', await fieldsOf(day, terms));
  const job = { id: draft.id, name, state: 'draft' };
  ground.jobs.push(job);
  ground.propose(job, versionOf(day, terms, draft));
  await getReady(day, job);
}

async function revise(day, pick) {
  const { ground } = day;
  const { issuer } = day.people;
  const job = pick(day.ground.jobsIn('draft', 'submitted', 'approved', 'active', 'suspended'));
  const part = pick(job.hasStarted ? ['type'] : Object.keys(CHOICES));
  const terms = { ...job.latest, [part]: pick(CHOICES[part]) };
  day.tell(`The issuer drafts a version of ${job.name}: ${inWords(terms)}`);
  if (job.state === 'active') await issuer.act('suspend', job);
  if (job.state !== 'draft') {
    const { version: number } = await issuer.act('new-version', job);
    ground.move(job, 'draft');
    ground.propose(job, { ...job.latest, number });
  }
  const draft = await issuer.edit(job, await fieldsOf(day, terms));
  ground.propose(job, versionOf(day, terms, draft, job));
  if (pick([true, false])) return;
  await issuer.act('submit', job);
  ground.move(job, 'submitted');
}

function approve(day, pick) {
  const job = pick(day.ground.jobsIn('draft', 'submitted'));
  day.tell(`The new version of ${job.name} is approved and accepted`);
  return getReady(day, job);
}

async function suspend(day, pick) {
  const job = pick(day.ground.jobsIn('active'));
  day.tell(`The issuer suspends ${job.name}`);
  await day.people.issuer.act('suspend', job);
  day.ground.move(job, 'suspended');
}

async function resume(day, pick) {
  const job = pick(day.ground.jobs.filter(({ state, isHeld }) => state === 'suspended' || isHeld));
  day.tell(`The safety officer resumes ${job.name}`);
  await day.people.safety.act('resume', job);
  day.ground.move(job, job.isHeld ? 'approved' : 'active');
}

async function cancel(day, pick) {
  const job = pick(day.ground.jobs.filter((each) => !each.hasStarted && !isFinished(each)));
  day.tell(`The issuer cancels ${job.name}`);
  await day.people.issuer.act('cancel', job);
  day.ground.move(job, 'cancelled');
}

async function handBack(day, pick) {
  const { ground, people } = day;
  const job = pick(day.ground.jobsIn('handback'));
  const stays = ground.stays.filter((stay) => stay.job === job);
  day.tell(`The authority takes ${job.name} back`);
  const confirmedOut = idsOf(stays.map(({ person }) => people[person]));
  await people.authority.sign(job, 'handback', { declared: { confirmedOut } });
  ground.confirmEveryoneOut(job);
  ground.move(job, 'closed');
}

export const PERMIT_MOVES = { issue, revise, approve, suspend, resume, cancel, handBack };
