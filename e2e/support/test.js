import { test as base, expect } from '@playwright/test';
import { startCommand } from '../../server/test/support/command.js';
import { Client, overHttp } from '../../server/test/support/client.js';
import { temporaryFolder } from '../../server/test/support/database.js';
import { openMailbox } from '../../server/test/support/mailbox.js';
import { plantAt } from '../../server/test/support/plant.js';
import { Device } from './device.js';
import { WEB_DIR } from './settings.js';

/** A Monday, at 10:00 in Warsaw. Plants start from it, so that no test depends on when it is run. */
const START = '2027-06-14T08:00:00.000Z';

/* eslint no-empty-pattern: [error, { allowObjectPatternsAsParameters: true }] -- Playwright requires the pattern. */
export const test = base.extend({
  async mailbox({}, use) {
    const mailbox = await openMailbox();
    await use(mailbox);
    await mailbox.close();
  },

  /** The command that starts this test's own server. */
  command: [{ args: ['demo', '--empty'] }, { option: true }],

  async server({ command: { args, env } }, use) {
    const server = await startCommand([...args, '--web', WEB_DIR], env);
    await use(server);
    await server.stop('SIGKILL');
  },

  /** A plant with only its administrator. */
  async emptyPlant({ server }, use) {
    await new Client(overHttp(server.url)).post('/stand-in/clock', { now: START });
    await use(await plantAt(server.url));
  },

  /** A plant with an `issuer`, `authority`, `safety`, `performer`, `location` and `type`. */
  async plant({ emptyPlant }, use) {
    await use(await emptyPlant.furnish());
  },

  /** Opens a browser with Playwright's context options. The test fails if any of them saw a fault. */
  async newDevice({ browser, server }, use) {
    const devices = [];
    await use(async (options) => {
      const device = await Device.open(browser, server.url, options);
      devices.push(device);
      return device;
    });
    const faults = devices.flatMap(({ watch }) => watch.faults);
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(faults).toEqual([]);
  },

  /**
   * Signs a person in on a device of their own, with nothing simulated. With `at` they stand at that place
   * and hold a passkey; without it they can only look.
   */
  async signedIn({ newDevice }, use) {
    await use(async ({ email }, { at, ...options } = {}) => {
      const device = await newDevice(options);
      await device.turnOffSimulation();
      if (at) await device.standAt(at);
      const tab = await device.newTabWithFingerprintReader();
      await tab.signIn(email);
      await (at ? tab.getReadyToSign() : tab.press('Skip for now'));
      await expect(tab.role('tab', /^Board/)).toBeVisible();
      return tab;
    });
  },
});

/** For `test.use({ command })`: a real plant that nobody has set up yet, whose mail goes to `mailbox`. */
export async function realPlant({ mailbox }, use) {
  const folder = temporaryFolder();
  await use({ args: ['serve', '--data', folder.path], env: { SMTP_URL: mailbox.url } });
  folder.remove();
}

export const setUpLinkOf = ({ output }) => /\S+\/app\/setup\S+/.exec(output)[0];

export { expect };
