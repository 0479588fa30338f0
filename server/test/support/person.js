import { randomUUID } from 'node:crypto';
import { Client } from './client.js';
import { iso, northOf } from './measures.js';
import { newDeviceKey, scrawl } from './signing.js';

export const CLEAN_AIR = { oxygen: 20.9, lel: 0, h2s: 0, co: 0, instrument: 'Meter 7' };

const DECLARED = { close: { note: 'Done, and left safe.' } };

/**
 * Someone who is signed in, with a phone. A method that takes a permit reads it afresh, as the app does. The
 * `…Request` methods make a body without sending it, for what is queued, sent twice or spoiled on the way.
 */
export class Person extends Client {
  #now;

  constructor({ transport, now }, { token, user }) {
    super(transport, token);
    this.#now = now;
    Object.assign(this, { id: user.id, name: user.name, email: user.email, companyId: user.companyId });
  }

  read(permit) {
    return this.get(`/permits/${permit.id}`);
  }

  /** `action` is the last part of the route: submit, suspend, resume, cancel, reject, new-version and so on. */
  act(action, permit, reason = 'For a good reason.') {
    return this.post(`/permits/${permit.id}/${action}`, { reason });
  }

  edit(permit, changes) {
    return this.patch(`/permits/${permit.id}`, changes);
  }

  testGas(permit, readings) {
    return this.post(`/permits/${permit.id}/gas-tests`, { ...CLEAN_AIR, ...readings });
  }

  testGasAt(location, readings) {
    return this.post(`/locations/${location.id}/gas-tests`, { ...CLEAN_AIR, ...readings });
  }

  async enrol(key = newDeviceKey()) {
    const enrolled = await this.post('/signing-keys', { deviceId: key.deviceId, publicKey: key.publicKey });
    this.key = key;
    return enrolled;
  }

  /** `fields` replace those of the request before it is signed. `seen` is the permit as the sheet showed it. */
  async signatureRequest(permit, step, { seen, key, ...fields } = {}) {
    if (!key && !this.key) await this.enrol();
    const signer = key ?? this.key;
    const { epoch, contentHash, statements, content } = seen ?? (await this.read(permit));
    const { id = randomUUID(), biometricOk = true, rooted = false, queued, ...signedFields } = fields;
    const signed = {
      contentHash,
      step,
      statement: statements[step],
      declared: DECLARED[step] ?? {},
      userId: this.id,
      signedAt: iso(await this.#now()),
      strokes: scrawl(),
      ...northOf(content.location, 10),
      deviceId: signer.deviceId,
      ...signedFields,
    };
    return { ...signed, ...signer.prove(signed), id, epoch, biometricOk, rooted, queued };
  }

  sendSignature(permit, request) {
    return this.post(`/permits/${permit.id}/signatures`, request);
  }

  async sign(permit, step, fields) {
    return this.sendSignature(permit, await this.signatureRequest(permit, step, fields));
  }

  async checkInRequest(permit, { seen, metresAway = 10, ...fields } = {}) {
    const { epoch, place } = seen ?? (await this.read(permit));
    return {
      id: randomUUID(),
      permitId: permit.id,
      epoch,
      ...northOf(place, metresAway),
      accuracy: 5,
      at: iso(await this.#now()),
      ...fields,
    };
  }

  async checkIn(permit, fields) {
    return this.post('/checkins', await this.checkInRequest(permit, fields));
  }

  /** Accepts the permit and checks in. */
  async startWork(permit) {
    await this.sign(permit, 'accept');
    return this.checkIn(permit);
  }

  async checkOut(checkIn, fields) {
    const at = iso(await this.#now());
    return this.post('/checkouts', { id: randomUUID(), checkInId: checkIn.id, at, ...fields });
  }

  async boardRow(location) {
    return (await this.get('/board')).locations.find(({ id }) => id === location.id);
  }

  async inbox() {
    return (await this.get('/board')).inbox;
  }

  /** The messages of the urgent notices that stand on this person's screen. */
  async orders() {
    return (await this.inbox()).notices.filter(({ urgent }) => urgent).map(({ message }) => message);
  }

  async printOf(permit) {
    const { extractText } = await import('unpdf');
    const bytes = new Uint8Array(await this.get(`/permits/${permit.id}/pdf`));
    return (await extractText(bytes, { mergePages: true })).text;
  }

  /** All that this person can read of the plant's work, as one text. */
  async everything() {
    const permits = await this.list('/permits');
    const answers = await Promise.all([
      ...['/board', '/muster'].map((path) => this.get(path)),
      ...['/alerts', '/notices'].map((path) => this.list(path)),
      ...permits.flatMap((permit) => [this.read(permit), this.printOf(permit)]),
    ]);
    return JSON.stringify([permits, answers]);
  }

  /** The messages of all this person's notices, as one text. */
  async notices() {
    return (await this.list('/notices')).map(({ message }) => message).join('\n');
  }
}
