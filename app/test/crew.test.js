import { goOffline, launchApp, reconnect } from './support/app';
import { phone } from './support/phone';
import plantForTests from './support/plant';

const plant = plantForTests();

const NAMES = ['Łukasz Żółć', 'Nguyễn Thị Huệ', 'Γιώργος', 'Олена', 'Fifth Hand', 'Sixth Hand'];

const inside = async (permit) => (await plant.office.read(permit)).checkIns.filter(({ outAt }) => !outAt);
const namesOf = (records) => records.map(({ name }) => name);

/** A lead on the phone and six workers without one, on an approved permit. */
async function crewAtTheGate() {
  const { office, network } = plant;
  const lead = await office.hire('Lena Lead');
  const hands = [];
  for (const name of NAMES) {
    hands.push(await office.admin.post('/users', { name, roles: ['performer'], companyId: lead.companyId }));
  }
  const permit = await office.approvedPermit([lead, ...hands], { crewLeadId: lead.id });
  const app = await launchApp();
  await app.signIn(network, lead);
  await app.enrol();
  return { app, lead, hands, permit };
}

async function everyoneAccepts({ app, permit, hands }) {
  await app.sign(permit, 'accept');
  for (const { id } of hands) await app.sign(permit, 'accept', { declared: { witnessFor: id } });
}

describe.each([
  ['online', 'confirmed', async () => {}],
  ['offline', 'queued', (app) => goOffline(app, plant.network)],
])('%s', (_, outcome, setNetwork) => {
  test('six go in and the seventh is refused by name', async () => {
    const crew = await crewAtTheGate();
    const { app, lead, hands, permit } = crew;
    const barred = hands[2];
    await plant.office.admin.patch(`/users/${barred.id}`, { active: false });
    await app.sync();
    await setNetwork(app);
    await everyoneAccepts(crew);

    const results = await app.checkInCrew(permit, [lead, ...hands]);

    expect(results.filter((result) => result.outcome === outcome)).toHaveLength(6);
    expect(results.filter(({ refusal }) => refusal)).toMatchObject([
      { person: barred, refusal: { code: 'not_eligible', message: expect.stringContaining(barred.name) } },
    ]);
    await reconnect(app, plant.network);
    expect(app.state().queue).toEqual([]);
    expect(namesOf(await inside(permit)).sort()).toEqual(
      namesOf([lead, ...hands.filter((hand) => hand !== barred)]).sort(),
    );
  });
});

test('a witnessed acceptance takes the lead’s biometrics and counts for that worker alone', async () => {
  const { app, lead, hands, permit } = await crewAtTheGate();
  await goOffline(app, plant.network);
  await app.sign(permit, 'accept', { declared: { witnessFor: hands[0].id } });
  expect(phone.prompts).toBe(2);

  const results = await app.checkInCrew(permit, [lead, hands[0], hands[1]]);
  expect(results.map(({ outcome, refusal }) => outcome ?? refusal.code)).toEqual([
    'not_accepted',
    'queued',
    'not_accepted',
  ]);

  await reconnect(app, plant.network);
  expect((await plant.office.read(permit)).signatures.at(-1)).toMatchObject({
    name: lead.name,
    forName: hands[0].name,
  });
});

test('a worker checked in and out offline leaves the rest inside, across a restart', async () => {
  const crew = await crewAtTheGate();
  const { app, hands, permit } = crew;
  await goOffline(app, plant.network);
  await everyoneAccepts(crew);
  await app.checkInCrew(permit, hands.slice(0, 2));

  const restarted = await launchApp();
  await restarted.checkOut(permit, hands[0]);
  await reconnect(restarted, plant.network);

  expect(namesOf(await inside(permit))).toEqual([hands[1].name]);
});

test('a worker barred while the lead was offline is named, and counted as inside', async () => {
  const crew = await crewAtTheGate();
  const { app, hands, permit } = crew;
  await everyoneAccepts(crew);
  await goOffline(app, plant.network);
  await app.checkInCrew(permit, hands.slice(0, 2));
  await plant.office.admin.patch(`/users/${hands[0].id}`, { active: false });

  await reconnect(app, plant.network);

  expect(app.refused()).toMatchObject([{ title: `Check-in of ${hands[0].name}` }]);
  expect(await inside(permit)).toMatchObject([{ unauthorised: true }, { unauthorised: false }]);
});
