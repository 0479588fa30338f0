import { expect } from '@playwright/test';
import { View } from './view.js';

const startingWith = (text) => new RegExp(`^${text.replace(/[^\p{L}\d ]/gu, '\\$&')}`);

/** A row of shrinking loops, in shares of the pad's width and height. */
function handwriting(share) {
  const turn = share * 9 * Math.PI;
  return {
    across: 0.15 + 0.68 * share + 0.06 * Math.sin(turn),
    down: 0.72 - 0.26 * (1 - 0.75 * share) * (1 - Math.cos(turn)),
  };
}

/** One tab of the app, with the steps that many stories share. */
export class Tab extends View {
  constructor(page, device) {
    super(page);
    Object.assign(this, { page, device });
  }

  /** The sheet or dialog on top. */
  get dialog() {
    return new View(this.page.getByRole('dialog').last());
  }

  get summary() {
    return this.within('group', 'Summary');
  }

  get signatures() {
    return this.role('list', 'Signatures').getByRole('listitem');
  }

  get banner() {
    return this.role('alert', 'New alert');
  }

  get signatureRequest() {
    return this.role('status', 'Signature request');
  }

  get pad() {
    return this.role('img', 'Signature pad');
  }

  title(name) {
    return this.role('heading', name);
  }

  toast(text) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  /** A card or row of a list, by the words that it starts with. */
  card(start) {
    return this.button(startingWith(start));
  }

  visit(path) {
    return this.page.goto(`/app/${path}`);
  }

  async openPermit({ id, number }) {
    await this.visit(`permits/${id}`);
    await expect(this.title(number)).toBeVisible();
  }

  openTab(label) {
    return this.role('tab', startingWith(label)).first().click();
  }

  async openFromMore(label) {
    await this.openTab('More');
    await this.card(label).click();
  }

  /** `readCode` gives the code once it has been asked for. */
  async signIn(email, readCode = () => '000000') {
    await this.visit('sign-in');
    await this.fill({ 'E-mail': email });
    await this.press('Send me a code');
    await this.fill({ 'Six-digit code': await readCode() });
  }

  async getReadyToSign() {
    await this.press('Create a passkey');
    await this.press('Allow location');
    await this.press('Continue');
    await expect(this.role('tab', /^Board/)).toBeVisible();
  }

  async enterDemoAs(role) {
    await this.visit('sign-in');
    await this.card(role).first().click();
    await expect(this.role('tab', /^Board/)).toBeVisible();
  }

  async choose(label, name) {
    await this.card(label).click();
    await this.dialog.select(startingWith(name));
  }

  async chooseSeveral(label, names) {
    await this.card(label).click();
    for (const name of names) await this.dialog.tick(startingWith(name));
    await this.dialog.press('Done');
  }

  async upload(button, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(button)]);
    await chooser.setFiles(file);
  }

  async giveReason(button, reason) {
    await this.dialog.role('textbox').fill(reason);
    await this.dialog.press(button);
  }

  /** More points make a smoother line, and take longer. */
  async drawSignature(points = 14) {
    await this.pad.hover();
    const { x, y, width, height } = await this.pad.boundingBox();
    const { mouse } = this.page;
    const moveAlong = (share) => {
      const { across, down } = handwriting(share);
      return mouse.move(x + width * across, y + height * down);
    };
    await moveAlong(0);
    await mouse.down();
    for (let point = 1; point <= points; point++) await moveAlong(point / points);
    await mouse.up();
  }

  /** Draws on the open sheet, confirms, and waits for the sheet to close. */
  async sign() {
    await this.drawSignature();
    await this.dialog.press(/^Confirm/);
    await expect(this.pad).toBeHidden();
  }

  async signWith(button) {
    await this.press(button);
    await this.sign();
  }

  async requestClose(note) {
    await this.press('Request close');
    await this.dialog.fill({ 'Work done, and how it was left': note });
    await this.sign();
  }

  /** Fills in what a permit cannot do without. The editor's own start and end stay. */
  async describeWork({ type, location, description, crew }) {
    await this.select(type);
    await this.card('Location').click();
    await this.dialog.role('searchbox').fill(location);
    await this.dialog.select(startingWith(location));
    await this.fill({ Description: description });
    await this.chooseSeveral('Performers', crew);
  }

  /** The service worker stores the app's files in the background, some time after the first load. */
  untilKeptForOffline() {
    const isKept = () => this.page.evaluate(async () => Boolean(await caches.match('/app/')));
    return expect.poll(isKept).toBe(true);
  }

  /** A sheet slides or fades in, and measures wrongly until it has arrived. */
  untilStill() {
    return this.page.waitForFunction(() =>
      document.getAnimations().every(({ playState }) => playState !== 'running'),
    );
  }

  /** Waits for the permit on screen to show a state. */
  expectState(label) {
    return expect(this.summary.text(label)).toBeVisible();
  }
}
