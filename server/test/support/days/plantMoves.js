import { MINUTE } from '../measures.js';
import { CLEAN_AIR } from '../person.js';
import { refusalOf } from '../refused.js';
import { dangersOn, marksOf } from './dangers.js';
import { isFinished } from './ground.js';
import { areaOf, block, PERFORMERS, PLACES } from './layout.js';

// What goes on around the permits: gas tests, stops, bars, the safety officer's alerts and the passing of time.

const REASON = { reason: 'For a good reason.' };

const READINGS = { clean: {}, 'a trace': { lel: 3 }, flammable: { lel: 60 }, toxic: { h2s: 50 } };

export async function recordGasTest(day, { job, place = job.inForce.place }, air) {
  const path = job ? `/permits/${job.id}` : `/locations/${day.places[place].id}`;
  const readings = { ...CLEAN_AIR, ...READINGS[air] };
  await day.people.authority.post(`${path}/gas-tests`, readings);
  const isFailed = air === 'a trace' ? job?.inForce.hasLelLimit : air !== 'clean';
  day.ground.testGas({ job, place, lel: readings.lel, isFailed });
}

function testGas(day, pick) {
  const [job, air] = [
    pick(day.ground.jobs.filter((each) => !isFinished(each))),
    pick(['clean', 'clean', ...Object.keys(READINGS)]),
  ];
  day.tell(`A gas test for ${job.name} reads ${air}`);
  return recordGasTest(day, { job }, air);
}

function testGasAtPlace(day, pick) {
  const foul = day.ground.air.find(({ isFailed, lel }) => isFailed || lel > 0);
  const [place, air] = foul
    ? [foul.place, 'clean']
    : [pick(Object.keys(PLACES)), pick(Object.keys(READINGS))];
  day.tell(`A gas test of the ${place} reads ${air}`);
  return recordGasTest(day, { place }, air);
}

async function checkOutAtDesk(day, pick) {
  const { person, job, checkIn } = pick(day.ground.stays);
  day.tell(`The issuer checks ${person} out of ${job.name}`);
  await day.people.issuer.checkOut(checkIn, REASON);
  day.ground.receive({ person, job, checkIn });
}

async function override(day, pick) {
  const jobs = day.ground.jobsIn('approved', 'active', 'suspended');
  const [one, other] = pick(
    jobs.flatMap((a) => jobs.filter((b) => block(a.inForce, b.inForce)).map((b) => [a, b])),
  );
  day.tell(`The safety officer allows ${one.name} beside ${other.name}`);
  const versions = { version: one.inForce.number, otherVersion: other.inForce.number };
  await day.people.safety.post(`/permits/${one.id}/conflict-overrides`, {
    ...REASON,
    ...versions,
    permitId: other.id,
  });
  day.ground.overrides.push([one.inForce, other.inForce]);
}

async function stopArea(day, pick) {
  const place = pick(Object.keys(PLACES));
  const area = areaOf(place);
  const order = (action) => day.people.safety.post(`/areas/${day.places[place].areaId}/${action}`, REASON);
  day.tell(`The safety officer stops ${area}`);
  await order('stop');
  day.reachWhere({ 'a stop with people inside': day.rollCall.some((person) => person.area === area) });
  day.ground.suspendWhere((job) => areaOf(job.inForce.place) === area);
  day.toLift.push([`${area} gets the all-clear`, () => order('all-clear')]);
}

async function suspendContractor(day) {
  const setStatus = (status) => day.people.safety.patch(`/companies/${day.contractor.id}`, { status });
  day.tell('The contractor is suspended');
  await setStatus('suspended');
  day.reachWhere({
    'a suspended company with people inside': day.ground.stays.some(
      ({ version }) => version.crew === 'hired',
    ),
  });
  day.ground.suspendWhere((job) => job.inForce.crew === 'hired');
  day.toLift.push(['The contractor is approved again', () => setStatus('approved')]);
}

async function bar(day, pick) {
  const { ground, people } = day;
  const person = pick(PERFORMERS);
  const path = `/users/${people[person].id}`;
  const unbar = () => people.safety.post(`${path}/unbar`).then(() => ground.barred.delete(person));
  day.tell(`${person} is barred`);
  await people.safety.post(`${path}/bar`, REASON);
  ground.barred.add(person);
  day.toLift.push([`${person} is let back`, unbar]);
}

/** Ends the oldest stop, suspension of the contractor or bar. */
function lift(day, pick) {
  const [what, request] = pick(day.toLift.splice(0, 1));
  day.tell(what);
  return request();
}

/** A safety officer who tries to resolve everything must not be able to silence a danger. */
async function clearAlerts(day, pick) {
  const { safety } = day.people;
  const resolves = pick([false, true]);
  day.tell(`The safety officer acknowledges every alert${resolves ? ', and resolves what she can' : ''}`);
  for (const { id, state } of await day.plant.alerts()) {
    if (state === 'open') await safety.post(`/alerts/${id}/ack`, { note: 'Seen.' });
    if (resolves) await refusalOf(safety.post(`/alerts/${id}/resolve`));
  }
  day.acknowledged = dangersOn(day.ground).flatMap(marksOf);
}

function wait(day, pick) {
  const minutes = pick([12, 12, 30, 30, 123, 123, 25 * 60, 72 * 60]);
  day.tell(`${minutes} minutes pass`);
  return day.plant.wait(minutes * MINUTE);
}

export const PLANT_MOVES = {
  ...{ testGas, testGasAtPlace, checkOutAtDesk, override },
  ...{ stopArea, suspendContractor, bar, lift, clearAlerts, wait },
};
