import { HOUR, iso, MINUTE } from '../server/test/support/measures.js';
import { expect, test } from './support/test.js';

const WORKING_COLOUR = /rgb\(194, 65, 12\)/;

test('a permit’s card loses the colour of work when it is suspended', async ({ plant, signedIn }) => {
  const permit = await plant.active();
  await plant.performer.checkOut(permit.checkIns[0]);
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.openTab('My work');
  const card = performer.button(/^General work · Pump house/);
  const ground = card.locator('[style*="linear-gradient"]');
  await expect(ground).toHaveCSS('background-image', WORKING_COLOUR);

  await plant.safety.act('suspend', permit);

  await expect(card).toContainText('Suspended');
  await expect(ground).not.toHaveCSS('background-image', WORKING_COLOUR);
});

test('the card of a 49-hour permit shows its days', async ({ plant, signedIn }) => {
  await plant.admin.patch(`/permit-types/${plant.type.id}`, { maxDurationHours: 72 });
  await plant.approved({ plannedEnd: iso(await plant.now(), 49 * HOUR) });
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.openTab('My work');

  await expect(performer.button(/^General work · Pump house/)).toContainText(
    /Today.* 10:00 – .*16 Jun.* 11:00/,
  );
});

test('a level’s page offers the worker’s permits on what lies inside it', async ({ plant, signedIn }) => {
  const level = await plant.addLocation('Level 2');
  await plant.approved({ location: await plant.addLocation('Valve', { parentId: level.id }) });
  await plant.approved();
  const performer = await signedIn(plant.performer, { at: level });
  await performer.visit(`locations/${level.id}`);

  await expect(performer.text('Your work here')).toBeVisible();
  await expect(performer.text('General work · Valve')).toBeVisible();
  await expect(performer.button('Read and accept')).toBeVisible();
  await expect(performer.text(/Pump house/)).toBeHidden();
});

test('after a rejected handback, the time shown is that of the second sign-off', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.active();
  await plant.performer.sign(permit, 'close');
  await plant.authority.act('reject', permit);
  await plant.wait(30 * MINUTE);
  await plant.performer.sign(permit, 'close');
  const authority = await signedIn(plant.authority);
  await authority.openPermit(permit);

  await expect(authority.text(/^Work ended by Pavel Performer · 10:3\d$/)).toBeVisible();
});
