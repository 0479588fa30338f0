import assert from 'node:assert/strict';
import { refusalOf } from '../refused.js';

/**
 * A device in the field. Without a signal it acts on what it last saw, and queues what is done on it. An item is
 * { by, path, body, fact, onAnswer }, and goes only under the person who made it.
 */
export class Phone {
  #day;
  #lastSeen = null;
  queue = [];
  clockError = 0;

  constructor(day, name, users) {
    this.#day = day;
    Object.assign(this, { name, users });
  }

  get isOffline() {
    return Boolean(this.#lastSeen);
  }

  get time() {
    return this.#day.plant.now() + this.clockError;
  }

  /** `versions` has the version of each job that can be worked, and `checkIns` the check-in of each person inside. */
  get view() {
    const { ground, rollCall } = this.#day;
    const workable = ground.jobsIn('approved', 'active');
    const shown = rollCall.map(({ checkInId }) => ground.facts.find(({ id }) => id === checkInId));
    return (
      this.#lastSeen ?? {
        versions: new Map(workable.map((job) => [job, job.inForce])),
        checkIns: new Map(shown.map((checkIn) => [checkIn.person, checkIn])),
      }
    );
  }

  read(job) {
    return this.#lastSeen?.permits.get(job) ?? this.#day.people.issuer.read(job);
  }

  async loseSignal() {
    const { view } = this;
    const permits = new Map();
    for (const job of view.versions.keys()) permits.set(job, await this.read(job));
    this.#lastSeen = { ...view, permits };
  }

  async #post({ by, path, body, onAnswer }, queued) {
    const refusal = await refusalOf(this.#day.people[by].post(path, { ...body, queued }));
    assert.ok(!refusal || refusal.status < 500, refusal);
    if (refusal) this.#day.tell(`  ${path.split('/').at(-1)} by ${by} refused: ${refusal.code}`);
    onAnswer({ refusal, queued });
  }

  /** With `isAnswerLost` the server gets the item, and the phone can't know that. */
  async submit(item, isAnswerLost) {
    if (!this.isOffline) {
      if (isAnswerLost) await this.loseSignal();
      await this.#post(item, false);
    }
    if (this.isOffline) this.queue.push(item);
  }

  async send(items, { isAnswerLost } = {}) {
    for (const item of items) await this.#post(item, true);
    if (!isAnswerLost) this.queue = this.queue.filter((item) => !items.includes(item));
    if (this.queue.length === 0) this.#lastSeen = null;
  }
}
