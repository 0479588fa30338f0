// Retakes the pictures of the README and the guide from the demo: npm run screenshots
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium, expect as expectSoon } from '@playwright/test';
import { startCommand } from '../server/test/support/command.js';
import { Device } from './support/device.js';
import { settled } from './support/inspect.js';
import { chromiumPath, DESK, PHONE, WEB_DIR } from './support/settings.js';

const IMAGES = fileURLToPath(new URL('../docs/images/', import.meta.url));
const GAP = 20;
const expect = expectSoon.configure({ timeout: 20_000 });

const server = await startCommand(['demo', '--web', WEB_DIR]);
const browser = await chromium.launch({ executablePath: chromiumPath() });

async function enterAs(role, options) {
  const tab = await (await Device.open(browser, server.url, options)).newTab();
  await tab.enterDemoAs(role);
  await expect(tab.role('timer').first()).toBeVisible();
  return tab;
}

async function picture(tab, options) {
  await settled(tab);
  await tab.page.mouse.move(0, 0);
  return tab.page.screenshot({ animations: 'disabled', ...options });
}

async function phoneScreens() {
  const performer = await enterAs('Performer');
  const board = await picture(performer);
  await performer.visit('my-work');
  await performer.signWith('Check in');
  await expect(performer.text(/^Checked in at/)).toBeVisible();
  await performer.page.reload();
  const myWork = await picture(performer);

  const authority = await enterAs('Area authority');
  await authority.visit('permits');
  await authority.press(/Grind and reweld/);
  await authority.expectState('Awaiting signatures');
  const permit = await picture(authority);
  await authority.press('Sign');
  await authority.tick(/^I have considered/);
  await authority.drawSignature(120);
  return [board, myWork, permit, await picture(authority)];
}

async function saveSideBySide(pictures, path) {
  const page = await browser.newPage({
    viewport: { width: pictures.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP },
  });
  await page.setContent(`
    <style>
      body { display: flex; gap: ${GAP}px; margin: ${GAP}px }
      img { border-radius: 20px; outline: 1px solid #9ca3af }
    </style>
    ${pictures.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}`);
  await page.screenshot({ path, omitBackground: true });
}

try {
  mkdirSync(IMAGES, { recursive: true });
  await saveSideBySide(await phoneScreens(), `${IMAGES}phone.png`);
  await picture(await enterAs('Safety officer', { viewport: DESK }), { path: `${IMAGES}desk.png` });

  const issuer = await enterAs('Issuer', { viewport: DESK, colorScheme: 'dark' });
  await issuer.press('Dismiss');
  await issuer.openTab('Permits');
  await issuer.role('searchbox').fill('Wanda');
  await issuer.press(/Weld a new support/);
  await issuer.expectState('Active');
  await picture(issuer, { path: `${IMAGES}permit-dark.png` });
} finally {
  await browser.close();
  await server.stop();
}
