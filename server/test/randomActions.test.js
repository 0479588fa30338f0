import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkDatabase, inspect } from '../commands/inspect.js';
import { HOUR, iso, MINUTE, openPlant, refusalOf } from './support/index.js';

const SEED = 20270614;
const WORKING_ON = ['submit', 'sign_issue', 'sign_area', 'sign_safety', 'sign_accept', 'check_in', 'resume'];
const STOPPING = ['suspend', 'cancel', 'reject', 'new_version', 'sign_close', 'sign_handback'];
const ANYTHING = [...WORKING_ON, ...STOPPING, 'edit', 'check_out', 'foul_air', 'clean_air'];

const inside = ({ checkIns }) => checkIns.filter(({ outAt }) => !outAt);

async function perform(action, person, { plant, permit, seen, flag }) {
  const offline = seen !== permit && { seen, queued: true };
  const step = /^sign_(.*)/.exec(action)?.[1];
  if (step) {
    const confirmedOut = flag ? inside(seen).map(({ userId }) => userId) : [];
    return person.sign(permit, step, { seen, ...offline, declared: { note: 'Safe.', confirmedOut } });
  }
  if (action === 'check_in') return person.checkIn(permit, { seen, ...offline });
  if (action === 'check_out') return person.checkOut(inside(permit)[0] ?? permit, { reason: 'Left.' });
  if (action.endsWith('_air')) return person.testGas(permit, { lel: action === 'foul_air' ? 40 : 0 });
  if (action === 'edit') return person.edit(permit, { description: `Changed at ${iso(plant.now())}.` });
  return person.act(action.replace('_', '-'), permit);
}

function assertSafe(permit, before) {
  const { state, signatures, content, contentHash, performerIds } = permit;
  const signedAt = (step) => signatures.filter((signature) => signature.step === step);

  if (['approved', 'active', 'suspended', 'handback', 'closed'].includes(state)) {
    const approvals = ['issue', 'area', 'safety'].flatMap(signedAt);
    assert.deepEqual(
      approvals.map(({ step }) => step),
      content.requiredSteps,
    );
    assert.ok(content.requiredSteps.includes('issue') && content.requiredSteps.includes('area'));
    assert.ok(approvals.every((approval) => approval.contentHash === contentHash));
    const signers = new Set([...approvals.map(({ userId }) => userId), ...performerIds]);
    assert.equal(signers.size, approvals.length + performerIds.length);
  }
  for (const { userId, version, unauthorised } of inside(permit)) {
    if (unauthorised || version !== permit.version) continue;
    assert.ok(signedAt('accept').some(({ forUserId }) => forUserId === userId));
  }
  if (state === 'active') assert.equal(permit.failedGasTest, null);
  if (state === 'cancelled') assert.equal(permit.startedAt, null);
  if (state === 'closed') {
    assert.equal(signedAt('handback').length, 1);
    // Only a queued check-in that turns up after the handback can show someone inside, as unauthorised.
    const expected = before.state === 'closed' ? inside(permit).filter((late) => late.unauthorised) : [];
    assert.deepEqual(inside(permit), expected);
  }
  if (['closed', 'cancelled'].includes(before.state)) assert.equal(state, before.state);
  assert.ok(permit.epoch >= before.epoch);
}

const move = fc.record({
  // Wholly random moves are nearly all refused, so most are drawn from what somebody is offered.
  kind: fc.constantFrom('on', 'on', 'on', 'on', 'on', 'stop', 'any', 'any', 'stale'),
  pick: fc.nat(9999),
  flag: fc.boolean(),
});

test('random actions leave no permit active without its signatures, and none closed with people inside', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  const twoHats = await plant.addPerson('Two Hats', ['area_authority', 'safety_officer', 'performer']);
  const people = [plant.issuer, plant.authority, plant.safety, plant.performer, twoHats];
  const types = [plant.type, await plant.addType('High risk', { requiredSignerRoles: ['safety_officer'] })];
  const statesReached = new Set();

  async function choose({ kind, pick }, permit) {
    const wanted = { on: WORKING_ON, stop: STOPPING }[kind];
    const options = [];
    for (const person of people) {
      const offered = wanted ? (await person.read(permit)).actions : ANYTHING;
      for (const action of offered) if (!wanted || wanted.includes(action)) options.push([action, person]);
    }
    if (options.length > 0) return options[pick % options.length];
    return choose({ kind: kind === 'on' ? 'stop' : 'any', pick }, permit);
  }

  async function play(moves, type, isTwoHatsInCrew) {
    const location = await plant.addLocation('Bay', { areaAuthorityIds: [plant.authority.id, twoHats.id] });
    const crew = isTwoHatsInCrew ? [plant.performer, twoHats] : [plant.performer];
    const plannedEnd = iso(plant.now(), HOUR);
    const snapshots = [await plant.submitted({ location, type: types[type], crew, plannedEnd })];

    for (const { flag, ...next } of moves) {
      const permit = snapshots.at(-1);
      const seen = next.kind === 'stale' ? snapshots[next.pick % snapshots.length] : permit;
      const [action, person] = await choose(next, permit);
      const refusal = await refusalOf(perform(action, person, { plant, permit, seen, flag }));
      assert.ok(!refusal || refusal.status < 500, `${action}: ${refusal?.message}`);
      await plant.wait(MINUTE);

      snapshots.push(await plant.issuer.read(permit));
      assertSafe(snapshots.at(-1), permit);
      statesReached.add(snapshots.at(-1).state);
      if (['closed', 'cancelled'].includes(snapshots.at(-5)?.state)) break;
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 20, maxLength: 30 }), fc.nat(1), fc.boolean(), play),
    { seed: SEED, numRuns: Number(process.env.PROPERTY_RUNS ?? 15), unbiased: true },
  );
  assert.equal(statesReached.size, 8, `Only these states were reached: ${[...statesReached]}`);
  assert.match(await inspect(plant.database, checkDatabase), /^Intact/);
});
