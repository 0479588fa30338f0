import assert from 'node:assert/strict';
import { createFeed } from '../../../board/feed.js';
import { createMirror } from '../../../board/mirror.js';
import { dangersOn, marksOf } from './dangers.js';
import { block, CREWS } from './layout.js';

// What must hold after every step, read from the screens of people who have polled the board all day.

const liveAlertsOf = ({ screens }, person) => screens[person].inbox.alerts.filter(({ endedAt }) => !endedAt);

const isFor = ({ places }, alert, { kind, place, job }) =>
  alert.kind === kind && alert.locationId === places[place].id && (!job || alert.permitId === job.id);

function insideAreShown({ ground, screens, rollCall }) {
  const line = (person, place, permitId, isUnauthorised) => {
    const job = ground.jobs.find(({ id }) => id === permitId);
    return `${person} at the ${place} for ${job.name}${isUnauthorised ? ', unauthorised' : ''}`;
  };
  const inside = ground.stays.map((stay) =>
    line(stay.person, stay.version.place, stay.job.id, stay.isUnauthorised),
  );
  const board = [...screens.safety.rows.values()].flatMap((row) =>
    row.permits.flatMap(({ id, people }) =>
      people.map((each) => line(each.name, row.name, id, each.unauthorised)),
    ),
  );
  const roll = rollCall.map((each) => line(each.name, each.locationName, each.permitId, each.unauthorised));
  for (const [screen, shown] of Object.entries({ board, 'roll call': roll }))
    assert.deepEqual(
      shown.sort(),
      inside.sort(),
      `The ${screen} shows [${shown}], but inside are [${inside}].`,
    );
}

function blockedWorkIsNotSilent(day) {
  const { ground } = day;
  const manned = ground.works.filter(({ stays }) => stays.length > 0);
  for (const one of manned) {
    for (const other of manned.filter(({ job, version }) => job !== one.job && block(one.version, version))) {
      const isOverridden = ground.isOverridden(one.version, other.version);
      const isAlerted = liveAlertsOf(day, 'safety').some(
        ({ severity, permitId }) => severity === 'critical' && [one.job.id, other.job.id].includes(permitId),
      );
      assert.ok(
        isOverridden || isAlerted,
        `${one.job.name} and ${other.job.name} both have people, unnoticed.`,
      );
      day.reach(`blocked work with people on both sides, ${isOverridden ? 'overridden' : 'alerted'}`);
    }
  }
}

function dangersAreSeen(day, dangers) {
  for (const danger of dangers.filter(({ isDoubtful }) => !isDoubtful)) {
    const { name, place, job, people, isCritical } = danger;
    const isNews = marksOf(danger).some((mark) => !day.acknowledged.includes(mark));
    const hasHired = people.some((person) => CREWS.hired.includes(person));
    const staff = ['safety', 'authority', (job || people.length > 0) && 'issuer', hasHired && 'supervisor'];
    for (const person of [...staff.filter(Boolean), ...people]) {
      const alerts = liveAlertsOf(day, person).filter(
        (alert) => isFor(day, alert, danger) && (!isCritical || alert.severity === 'critical'),
      );
      const what = `${name} at the ${place}${job ? ` for ${job.name}` : ''}`;
      assert.ok(alerts.length > 0, `${person} sees no live alert of ${what}.`);
      assert.ok(
        !isNews || alerts.some(({ state }) => state === 'open'),
        `An old acknowledgement hides ${what}.`,
      );
    }
    day.reach(name);
  }
}

const isAttempt = ({ message }) => message.includes('tried to check in');

function alertsHaveCauses(day, dangers) {
  for (const alert of liveAlertsOf(day, 'safety').filter((each) => !isAttempt(each)))
    assert.ok(
      dangers.some((danger) => isFor(day, alert, danger)),
      `This alert has no cause: ${alert.message}`,
    );
}

/** No route gives a board that is loaded afresh, and a restart at every step would take too long. */
async function boardIsFresh({ plant, screens }) {
  const mirror = createMirror({ read: plant.core.read });
  await mirror.catchUp();
  const [feed, { user }] = [createFeed(mirror), screens.safety.inbox];
  const { locations } = JSON.parse(`${feed.deltaFor(user, feed.revisionOf(user)).text()}}`);
  assert.deepEqual(screens.safety.rows, new Map(locations.map((row) => [row.id, row])));
}

export async function checkInvariants(day) {
  const dangers = dangersOn(day.ground);
  const marks = dangers.flatMap(marksOf);
  day.acknowledged = day.acknowledged.filter((mark) => marks.includes(mark));
  insideAreShown(day);
  blockedWorkIsNotSilent(day);
  dangersAreSeen(day, dangers);
  alertsHaveCauses(day, dangers);
  await boardIsFresh(day);
}
