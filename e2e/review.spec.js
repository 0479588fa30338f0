import { expect, test } from './support/test.js';

test('To review is narrowed, and a ticked set verified, but not a document that changed', async ({
  plant,
  signedIn,
}) => {
  const [alpha, beta] = [await plant.addContractor('Alpha'), await plant.addContractor('Beta')];
  const submit = async (company, name) => {
    const { id } = await plant.addPerformer(name, { company, email: undefined });
    const fields = { userId: id, kind: 'site induction', validUntil: '2031-03-14' };
    return company.supervisor.post('/qualifications', fields);
  };
  await submit(alpha, 'Ann One');
  await submit(alpha, 'Bo Two');
  const changing = await submit(alpha, 'Cy Three');
  await plant.admin.patch(`/users/${(await submit(alpha, 'Dee Gone')).userId}`, { active: false });
  await submit(beta, 'Eve Other');
  const safety = await signedIn(plant.safety);
  await safety.openFromMore('To review');
  await expect(safety.role('tab', 'Qualifications, 4')).toBeVisible();

  await safety.role('searchbox').fill('eve');
  await expect(safety.role('group', /^Site induction/)).toHaveText([/Eve Other/]);
  await safety.press('Clear search');
  await safety.choose('Company', 'Alpha');
  await safety.tick('Tick all 3 listed');
  await expect(safety.button('Verify 3 ticked')).toBeVisible();

  await alpha.supervisor.patch(`/qualifications/${changing.id}`, { validUntil: '2099-01-01' });
  await safety.button('Verify 2 ticked').dblclick();

  await expect(safety.role('group', /^Site induction/)).toHaveText([/Cy Three/]);
  expect(await alpha.supervisor.list('/notices')).toHaveLength(1);
  expect((await plant.safety.inbox()).toReview).toBe(2);
});

test('a contract that is about to end is to renew, and an archived company can filter the register', async ({
  plant,
  signedIn,
}) => {
  const { id } = await plant.addContractor('Alpha', { contractUntil: '2027-06-16' });
  const safety = await signedIn(plant.safety);
  await safety.openFromMore('Contractors');
  await safety.card('Alpha').click();
  await safety.button(/2 days left.*Contract, until 16 Jun 2027/).click();
  await expect(safety.page).toHaveURL(new RegExp(`admin/company/${id}`));

  await plant.admin.patch(`/companies/${id}`, { active: false });
  await safety.visit('more');
  await safety.card('Register').click();
  await safety.choose('Company', 'Alpha');
  await expect(safety.card('Company')).toContainText('Alpha');
});
