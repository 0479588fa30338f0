import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, iso } from '../measures.js';
import { CREWS } from './layout.js';
import { isBelieved } from './presence.js';

// What crews do with their phones. A move takes the day and `pick`, which chooses from a list.

const crewOf = (person) => Object.values(CREWS).find((crew) => crew.includes(person));

const actsFor = (by, person) => by === person || crewOf(person)[0] === by;

const hands = ({ phones }) => phones.flatMap((phone) => phone.users.map((by) => ({ phone, by })));

/** Each way in which somebody has a job of theirs on a screen. */
const jobsInHand = (day) =>
  hands(day).flatMap(({ phone, by }) =>
    [...phone.view.versions]
      .filter(([, version]) => CREWS[version.crew].includes(by))
      .map(([job, version]) => ({ phone, by, job, version })),
  );

/** Tells what is done on a phone, and gives the means to send it. */
function act(day, pick, { phone, by }, what) {
  const isAnswerLost = !phone.isOffline && pick([false, false, false, true]);
  const how = phone.isOffline ? ', offline' : isAnswerLost ? ', and the answer is lost' : '';
  day.tell(`${by} ${what} on ${phone.name}${how}`);
  return (item) => phone.submit({ by, ...item }, isAnswerLost);
}

/** Only the first answer that goes through changes anything. */
function once(effect) {
  let isDone = false;
  return ({ refusal, queued }) => {
    if (isDone || refusal) return;
    isDone = true;
    effect({ queued });
  };
}

async function checkIn(day, pick) {
  const { ground, people } = day;
  const { phone, by, job, version } = pick(jobsInHand(day));
  const person = pick(crewOf(by).filter((each) => actsFor(by, each)));
  const submit = act(day, pick, { phone, by }, `checks ${person} in to ${job.name} at the ${version.place}`);
  const fields = { seen: await phone.read(job), forUserId: people[person].id, at: iso(phone.time) };
  const body = await people[by].checkInRequest(job, fields);
  const fact = { id: body.id, person, job, version, at: phone.time };

  function onAnswer({ refusal, queued }) {
    if (ground.facts.includes(fact)) return day.reach('a check-in that is sent twice');
    // Whoever is refused on the spot stays out. A phone that queued the check-in showed no refusal.
    if (refusal && !queued) return;
    ground.receive(fact, { queued, isRefused: Boolean(refusal) });
    if (!refusal && job.state === 'approved') ground.move(job, 'active');
    day.reachWhere({
      'a check-in by a lead': by !== person,
      'a check-in on a shared phone': phone.users.length > 1,
      'a queued check-in that is admitted': queued && !refusal,
      'a check-in that is days late': isBelieved(fact) && fact.at < ground.now() - DAY,
      'a check-in whose clock is not believed': !isBelieved(fact),
      'a check-in that arrives after a later one': ground.facts.some(
        (other) => other.person === person && other.version && other.at > fact.at,
      ),
      'a check-out that arrives before its check-in': ground.facts.some((other) => other.checkIn === fact),
    });
  }
  await submit({ path: '/checkins', body, onAnswer });
  phone.view.checkIns.set(person, fact);
}

async function checkOut(day, pick) {
  const { phone, by, checkIn } = pick(
    hands(day).flatMap((hand) =>
      [...hand.phone.view.checkIns.values()]
        .filter(({ person }) => actsFor(hand.by, person))
        .map((checkIn) => ({ ...hand, checkIn })),
    ),
  );
  const { person, job } = checkIn;
  const submit = act(day, pick, { phone, by }, `checks ${person} out of ${job.name}`);
  const fact = { person, job, checkIn, at: phone.time };
  const receive = once((how) => day.ground.receive(fact, how));
  await submit({
    path: '/checkouts',
    body: { id: randomUUID(), checkInId: checkIn.id, at: iso(fact.at) },
    onAnswer(answer) {
      assert.equal(answer.refusal?.message, undefined, 'Getting out is never refused.');
      receive(answer);
    },
  });
  phone.view.checkIns.delete(person);
}

async function signOff(day, pick) {
  const { ground } = day;
  const { phone, by, job } = pick(jobsInHand(day).filter(({ job }) => job.hasStarted));
  const submit = act(day, pick, { phone, by }, `signs ${job.name} off`);
  const fact = { person: by, job, at: phone.time };
  const fields = { seen: await phone.read(job), signedAt: iso(fact.at) };
  await submit({
    path: `/permits/${job.id}/signatures`,
    body: await day.people[by].signatureRequest(job, 'close', fields),
    onAnswer: once((how) => {
      ground.receive(fact, how);
      ground.move(job, 'handback');
    }),
  });
}

async function stopWork(day, pick) {
  const { phone, by, job } = pick(jobsInHand(day));
  const submit = act(day, pick, { phone, by }, `stops ${job.name}`);
  await submit({
    path: `/permits/${job.id}/stop-work`,
    body: { id: randomUUID(), at: iso(phone.time), reason: 'I smell gas.' },
    onAnswer: once(() => {
      day.reachWhere({ 'work that its crew stops': job.state === 'active' });
      day.ground.suspendWhere((each) => each === job);
      job.isHeld = job.state === 'approved';
    }),
  });
}

async function loseSignal(day, pick) {
  const phone = pick(day.phones.filter(({ isOffline }) => !isOffline));
  day.tell(`${phone.name} loses its signal`);
  await phone.loseSignal();
}

const SENT = {
  'all that waits': (items) => items,
  'the oldest item': (items) => items.slice(0, 1),
  'the check-outs, past an item that is stuck': (items) => items.filter(({ path }) => path === '/checkouts'),
};

async function reconnect(day, pick) {
  const { phone, by } = pick(
    hands(day).filter(({ phone, by }) => phone.queue.some((item) => item.by === by)),
  );
  const what = pick(['all that waits', 'all that waits', ...Object.keys(SENT)]);
  const isAnswerLost = pick([false, false, false, false, true]);
  day.tell(`${phone.name} sends for ${by} ${what}${isAnswerLost ? ', and gets no answer' : ''}`);
  await phone.send(SENT[what](phone.queue.filter((item) => item.by === by)), { isAnswerLost });
}

function setClock(day, pick) {
  const phone = pick(day.phones);
  phone.clockError = pick([0, -HOUR / 4, HOUR / 4, -3 * HOUR, 3 * HOUR, -400 * DAY, 400 * DAY]);
  day.tell(`The clock of ${phone.name} is ${phone.clockError / HOUR} hours out`);
}

export const FIELD_MOVES = { checkIn, checkOut, signOff, stopWork, loseSignal, reconnect, setClock };
