import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant, refusalOf } from './support/index.js';

const OVERSEERS = 'issuer colleague safety';
const GAS_TESTERS = `${OVERSEERS} authority`;
const ON_THE_JOB = `${GAS_TESTERS} performer mate`;

/**
 * Who may do what in each state; everything else must be refused. `colleague` is another issuer, `performer`
 * has accepted wherever that is possible, `mate` is listed and has not, and `stranger` is an authority and a
 * performer elsewhere.
 */
const ALLOWED = {
  draft: { edit: 'issuer', submit: 'issuer', take: 'colleague', cancel: OVERSEERS, gas_test: GAS_TESTERS },
  pending_signatures: {
    sign_issue: 'issuer',
    sign_area: 'authority',
    sign_safety: 'safety',
    reject: 'issuer authority safety',
    new_version: 'issuer colleague',
    cancel: OVERSEERS,
    gas_test: GAS_TESTERS,
  },
  approved: {
    sign_accept: 'mate',
    reject: 'mate',
    check_in: 'performer',
    stop_work: ON_THE_JOB,
    new_version: 'issuer colleague',
    cancel: OVERSEERS,
    gas_test: GAS_TESTERS,
  },
  active: {
    sign_accept: 'mate',
    reject: 'mate',
    check_in: 'performer',
    suspend: OVERSEERS,
    stop_work: ON_THE_JOB,
    sign_close: `${OVERSEERS} performer mate`,
    gas_test: GAS_TESTERS,
  },
  suspended: {
    resume: OVERSEERS,
    stop_work: ON_THE_JOB,
    new_version: 'issuer colleague',
    sign_close: `${OVERSEERS} performer mate`,
    gas_test: GAS_TESTERS,
  },
  handback: { sign_close: 'mate', sign_handback: 'authority', reject: 'authority', gas_test: GAS_TESTERS },
  closed: {},
  cancelled: {},
};

const STEPS = ['issue', 'area', 'safety', 'accept', 'close', 'handback'];
const MOVES = [
  'submit',
  'take',
  'decline',
  'suspend',
  'stop_work',
  'resume',
  'cancel',
  'reject',
  'new_version',
];

const ACTIONS = {
  edit: (person, permit) => person.edit(permit, { description: 'Edited.' }),
  gas_test: (person, permit) => person.testGas(permit),
  check_in: (person, seen) => person.checkIn(seen, { seen }),
  ...Object.fromEntries(
    MOVES.map((move) => [move, (person, seen) => person.act(move.replace('_', '-'), seen)]),
  ),
  ...Object.fromEntries(
    STEPS.map((step) => [`sign_${step}`, (person, seen) => person.sign(seen, step, { seen })]),
  ),
};

async function permitIn(state, plant, { issuer, authority, performer, mate }) {
  const path = {
    draft: () => {},
    pending_signatures: (permit) => issuer.act('submit', permit),
    approved: async (permit) => performer.sign(await plant.approve(permit), 'accept'),
    active: async (permit) => performer.checkOut(await performer.checkIn(permit)),
    suspended: (permit) => issuer.act('suspend', permit),
    handback: (permit) => performer.sign(permit, 'close'),
    closed: (permit) => authority.sign(permit, 'handback'),
  };
  const location = await plant.addLocation('Bay');
  const permit = await plant.draft({ location, crew: [performer, mate] });
  if (state === 'cancelled') return issuer.act('cancel', permit);
  for (const [reached, step] of Object.entries(path)) {
    await step(permit);
    if (reached === state) break;
  }
  return issuer.read(permit);
}

for (const [state, allowed] of Object.entries(ALLOWED)) {
  test(`every role tries every action on a permit that is ${state}`, async (t) => {
    const plant = await openPlant(t);
    const { admin, issuer, authority, safety, performer } = plant;
    plant.type = await plant.addType('High risk', { requiredSignerRoles: ['safety_officer'] });
    const people = {
      ...{ admin, issuer, authority, safety, performer },
      colleague: await plant.addPerson('Colleague', ['issuer']),
      mate: await plant.addPerformer('Mate'),
      stranger: await plant.addPerson('Stranger', ['area_authority', 'performer']),
      supervisor: (await plant.addContractor('Alpha')).supervisor,
    };
    const untouched = await permitIn(state, plant, people);
    assert.equal(untouched.state, state);

    for (const [role, person] of Object.entries(people)) {
      const permitted = Object.keys(allowed).filter((action) => allowed[action].split(' ').includes(role));
      if (role !== 'supervisor') {
        // "Check in" is offered before acceptance too, since it opens that sheet.
        const offered = permitted.includes('sign_accept') ? [...permitted, 'check_in'] : permitted;
        // A second stop is never refused, and is offered only to a safety officer, whose stop adds their hold.
        const isNeedless = (action) => action === 'stop_work' && state === 'suspended' && role !== 'safety';
        assert.deepEqual(
          (await person.read(untouched)).actions.sort(),
          offered.filter((action) => !isNeedless(action)).sort(),
          role,
        );
      }

      for (const [action, attempt] of Object.entries(ACTIONS)) {
        const isPermitted = permitted.includes(action);
        const permit = isPermitted ? await permitIn(state, plant, people) : untouched;
        const refusal = await refusalOf(attempt(person, permit));
        const outcome = `${role} ${action}: ${refusal?.status} ${refusal?.message}`;
        const statuses = isPermitted ? [undefined] : role === 'supervisor' ? [404] : [403, 409, 422];
        assert.ok(statuses.includes(refusal?.status), outcome);
      }
    }

    const { history, epoch, checkIns } = await issuer.read(untouched);
    const changes = history.filter(({ kind }) => kind !== 'alert');
    assert.deepEqual([changes, epoch, checkIns], [untouched.history, untouched.epoch, untouched.checkIns]);
  });
}
