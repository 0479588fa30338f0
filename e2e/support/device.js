import { northOf } from '../../server/test/support/measures.js';
import { FaultWatch } from './faults.js';
import { PHONE } from './settings.js';
import { Tab } from './tab.js';

const USUAL_FONT_SIZE = 16;
const FINGERPRINT_READER = {
  protocol: 'ctap2',
  transport: 'internal',
  hasResidentKey: true,
  hasUserVerification: true,
  isUserVerified: true,
};

/** One browser, with its own storage, position and network. */
export class Device {
  /** `textScale` sets the browser's font size, which enlarges text and leaves the rest as it is. */
  static async open(browser, url, { textScale = 1, ...options } = {}) {
    const context = await browser.newContext({ baseURL: url, viewport: PHONE, locale: 'en-GB', ...options });
    return Object.assign(new Device(), { context, textScale, watch: new FaultWatch(context, url) });
  }

  async newTab() {
    const page = await this.context.newPage();
    const session = await this.context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: USUAL_FONT_SIZE * this.textScale } });
    return new Tab(page, this);
  }

  /** A tab whose passkeys are kept by Chromium's virtual authenticator. */
  async newTabWithFingerprintReader() {
    const tab = await this.newTab();
    const session = await this.context.newCDPSession(tab.page);
    await session.send('WebAuthn.enable');
    await session.send('WebAuthn.addVirtualAuthenticator', { options: FINGERPRINT_READER });
    return tab;
  }

  /** The demo simulates position and biometrics unless it is told otherwise. */
  turnOffSimulation() {
    return this.context.addInitScript(() => {
      if (location.protocol === 'http:') localStorage.simulation = '{"position":"real","biometrics":false}';
    });
  }

  async standAt(place, { metresAway = 10 } = {}) {
    const { lat, lng } = northOf(place, metresAway);
    await this.context.grantPermissions(['geolocation']);
    await this.context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
  }

  goOffline() {
    this.watch.expectFailure('net::ERR_INTERNET_DISCONNECTED');
    return this.context.setOffline(true);
  }

  goOnline() {
    return this.context.setOffline(false);
  }

  /** `path` is the end of the route that the server is about to refuse. */
  expectRefusal(status, path) {
    this.watch.expectFailure(`status of ${status}`, path);
  }
}
