import { Client, overHttp } from './client.js';
import { HOUR, idsOf, iso, northOf } from './measures.js';
import { Person } from './person.js';

const MAIN_GATE = { lat: 52.58, lng: 19.68 };
const FAR_FUTURE = '2099-12-31';

/** A plant as its people reach it, with short ways to what a story needs before it begins. */
export class Plant {
  #serial = 0;

  constructor(transport) {
    this.transport = transport;
    this.anyone = new Client(transport);
  }

  now = async () => Date.parse((await this.anyone.get('/plant')).serverTime);

  /** Sets the server's clock, and returns once the alerts that are due by then are raised. */
  setClock(instant) {
    return this.anyone.post('/stand-in/clock', { now: iso(instant) });
  }

  async wait(ms) {
    await this.setClock((await this.now()) + ms);
  }

  async signIn(email, secret = { code: '000000' }) {
    return new Person(this, await this.anyone.post('/auth/verify', { email, ...secret }));
  }

  /** Adds a person and signs them in. `holds` names their qualifications. */
  async addPerson(name, roles, { company, holds = [], ...fields } = {}) {
    const user = await this.admin.post('/users', {
      name,
      roles,
      email: `person${++this.#serial}@example.com`,
      companyId: company?.id ?? this.admin.companyId,
      ...fields,
    });
    for (const kind of holds) await this.qualify(user, kind);
    return user.email ? this.firstSignIn(user) : user;
  }

  firstSignIn({ email }) {
    return this.signIn(email);
  }

  addPerformer(name, fields) {
    return this.addPerson(name, ['performer'], fields);
  }

  qualify(person, kind, validUntil = FAR_FUTURE) {
    return this.admin.post('/qualifications', { userId: person.id, kind, validUntil });
  }

  /** Locations lie a kilometre apart unless they are given coordinates. */
  addLocation(name, fields) {
    return this.admin.post('/locations', {
      name,
      area: 'Process',
      ...northOf(MAIN_GATE, 1000 * ++this.#serial),
      areaAuthorityIds: this.authority ? [this.authority.id] : [],
      ...fields,
    });
  }

  addType(name, fields) {
    return this.admin.post('/permit-types', {
      name,
      maxDurationHours: 12,
      requiredSignerRoles: ['issuer', 'area_authority'],
      ...fields,
    });
  }

  /** An approved, insured company with a supervisor and an inducted worker. */
  async addContractor(name, fields) {
    const company = await this.admin.post('/companies', {
      name,
      type: 'external',
      status: 'approved',
      ...fields,
    });
    const insurance = await this.admin.post(`/companies/${company.id}/papers`, {
      kind: 'liability insurance',
      validUntil: FAR_FUTURE,
    });
    return {
      ...company,
      insurance,
      supervisor: await this.addPerson(`${name} Supervisor`, ['contractor_supervisor'], { company }),
      worker: await this.addPerformer(`${name} Worker`, { company, holds: ['site induction'] }),
    };
  }

  /** Adds the least that a permit needs: one person in each role, a location and a permit type. */
  async furnish() {
    this.issuer = await this.addPerson('Iris Issuer', ['issuer']);
    this.authority = await this.addPerson('Arno Authority', ['area_authority']);
    this.safety = await this.addPerson('Sana Safety', ['safety_officer']);
    this.performer = await this.addPerformer('Pavel Performer');
    this.location = await this.addLocation('Pump house');
    this.type = await this.addType('General work');
    return this;
  }

  /** The body of a permit for the next four hours. It takes records, and any field of the route as well. */
  async permitFields({
    type = this.type,
    location = this.location,
    crew = [this.performer],
    ...fields
  } = {}) {
    const plannedStart = fields.plannedStart ?? iso(await this.now());
    return {
      typeId: type.id,
      locationId: location.id,
      companyId: crew[0]?.companyId ?? this.admin.companyId,
      performerIds: idsOf(crew),
      description: 'Replace the seal.',
      plannedStart,
      plannedEnd: iso(plannedStart, 4 * HOUR),
      ...fields,
    };
  }

  async draft(fields) {
    return this.issuer.post('/permits', await this.permitFields(fields));
  }

  async submitted(fields) {
    return this.issuer.act('submit', await this.draft(fields));
  }

  /** Gives a submitted permit the signatures that it needs. */
  async approve(permit) {
    const seen = await this.issuer.read(permit);
    const conflicts = seen.conflicts.map(({ permitId }) => permitId);
    await this.issuer.sign(permit, 'issue', { seen });
    await this.authority.sign(permit, 'area', { seen, declared: conflicts.length > 0 ? { conflicts } : {} });
    if (seen.content.requiredSteps.includes('safety')) await this.safety.sign(permit, 'safety', { seen });
    return this.issuer.read(permit);
  }

  async approved(fields) {
    return this.approve(await this.submitted(fields));
  }

  /** An approved permit that its whole crew has accepted, with a gas test if it needs one. */
  async accepted({ crew = [this.performer], ...fields } = {}) {
    const permit = await this.approved({ crew, ...fields });
    if (permit.gasTestRequired) await this.authority.testGas(permit);
    for (const person of crew) await person.sign(permit, 'accept', { seen: permit });
    return permit;
  }

  /** A permit with its whole crew checked in. */
  async active({ crew = [this.performer], ...fields } = {}) {
    const permit = await this.accepted({ crew, ...fields });
    for (const person of crew) await person.checkIn(permit, { seen: permit });
    return this.issuer.read(permit);
  }

  /** Opens the next version of a permit, and edits it. */
  async revise(permit, changes) {
    return this.issuer.edit(await this.issuer.act('new-version', permit), changes);
  }

  block(...types) {
    return this.admin.post('/conflict-rules', { typeIds: idsOf(types), level: 'block' });
  }

  async rollCall() {
    const { people } = await this.safety.get('/muster');
    return people.map(({ name, locationName }) => `${name} at ${locationName}`);
  }

  /** The severity and kind of each alert whose cause still holds. */
  async liveAlerts() {
    const live = (await this.alerts()).filter(({ endedAt }) => !endedAt);
    return live.map(({ severity, kind }) => `${severity} ${kind}`).sort();
  }

  async stateOf(permit) {
    return (await this.issuer.read(permit)).state;
  }

  /** The names of those who are checked in on a permit. */
  async inside(permit) {
    const { checkIns } = await this.issuer.read(permit);
    return checkIns
      .filter(({ outAt }) => !outAt)
      .map(({ name }) => name)
      .sort();
  }

  /** The unresolved alerts, of one kind or of all. */
  async alerts(kind) {
    const alerts = await this.safety.list('/alerts', { state: 'unresolved' });
    return alerts.filter((alert) => !kind || alert.kind === kind);
  }
}

/** A demo that is running at an address, with its administrator signed in. */
export async function plantAt(baseUrl) {
  const plant = new Plant(overHttp(baseUrl));
  plant.admin = await plant.signIn('admin@example.com');
  return plant;
}
