import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

test('hot work is blocked by an entry into a connected tank, until a safety officer overrides it', async ({
  plant,
  signedIn,
}) => {
  const hotWork = await plant.addType('Hot work');
  const confinedSpace = await plant.addType('Confined space');
  await plant.safety.post('/conflict-rules', { typeIds: [hotWork.id, confinedSpace.id], level: 'block' });
  const tank = await plant.addLocation('Tank 1', { connectedIds: [plant.location.id] });
  const cleaner = await plant.addPerformer('Carl Cleaner');
  const entry = await plant.active({ type: confinedSpace, location: tank, crew: [cleaner] });
  const welding = await plant.submitted({ type: hotWork });
  await plant.issuer.sign(welding, 'issue');

  await test.step('the area authority cannot sign without acknowledging the conflict', async () => {
    const authority = await signedIn(plant.authority, { at: plant.location });
    await authority.openPermit(welding);
    await authority.press('Sign');
    await expect(authority.dialog.text(/may not run at the same time/)).toBeVisible();
    await authority.drawSignature();
    await authority.press('Confirm with passkey');
    await expect(authority.dialog.text(/acknowledge|Confirm that you/i)).toBeVisible();

    await authority.dialog.tick(new RegExp(`^I have considered ${entry.number}`));
    await authority.press('Confirm with passkey');
    await authority.expectState('Approved');
  });

  await plant.performer.sign(welding, 'accept');
  const welder = await signedIn(plant.performer, { at: plant.location });

  await test.step('the welder cannot start', async () => {
    await welder.openTab('My work');
    welder.device.expectRefusal(422, '/checkins');
    await welder.press('Check in');
    await expect(welder.text('Not checked in')).toBeVisible();
    await expect(welder.text(new RegExp(entry.number)).first()).toBeVisible();
    expect(await plant.stateOf(welding)).toBe('approved');
  });

  await test.step('an override with a reason lets the work start', async () => {
    const safety = await signedIn(plant.safety, { viewport: DESK });
    await safety.openPermit(welding);
    await safety.text('Override').click();
    await safety.giveReason('Record override', 'The line between them is blinded.');
    await expect(safety.text(/^Allowed together by Sana Safety.*blinded/)).toBeVisible();

    await welder.press('Check in');
    await safety.expectState('Active');
  });
});
