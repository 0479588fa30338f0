import {
  actionRefusal,
  durationRefusal,
  enforce,
  hasRole,
  inWords,
  onlyFor,
  openCheckIns,
  Refusal,
  supervises,
  toIso,
  toPlantTime,
} from '#rules';
import { visibleRows } from '../access/visibility.js';
import { differences } from '../core/audit.js';
import { referenced } from '../core/references.js';
import { columnOf, insertRecord, insertRows, updateRecord } from '../db/rows.js';
import { searchTextOf } from '../db/search.js';
import { attachFiles } from '../files/files.js';
import { loadPermit } from './load.js';
import { mailThoseAwaited } from './mail.js';
import { namesInCharge } from './search.js';
import { auditPermit } from './transition.js';

/** The records that a draft names. It throws if one is unknown or not the user's to see. */
export async function loadReferences({ db, user }, draft) {
  const companies = db('companies').modify(visibleRows, user, 'id');
  const people = db('users').modify(visibleRows, user, 'companyId').select('id', 'name', 'companyId');
  const [type] = await referenced(db('permitTypes'), draft.typeId, 'typeId', 'permit type');
  const [location] = await referenced(db('locations'), draft.locationId, 'locationId', 'location');
  const [company] = await referenced(companies, draft.companyId, 'companyId', 'company');
  const performers = await referenced(people, draft.performerIds, 'performerIds', 'performer');
  return { type, location, company, performers };
}

/** What makes a draft unfit to be saved at all. */
export function draftRefusals(draft, { type, location, company, performers }, before) {
  const isNewly = (name) => draft[name] !== before?.[name];
  const fixedOnceStarted = (name, what) =>
    before?.startedAt &&
    isNewly(name) &&
    Refusal.ofField(
      'work_started',
      name,
      `Work has started, so the ${what} cannot change. Close this permit and issue another.`,
    );
  const strangers = performers.filter(({ companyId }) => companyId !== company.id);

  return [
    fixedOnceStarted('locationId', 'location'),
    fixedOnceStarted('companyId', 'company'),
    before?.requestedById &&
      isNewly('companyId') &&
      Refusal.ofField(
        'company_fixed',
        'companyId',
        'A contractor requested this permit, so its company cannot change. Decline or cancel it, and draft another.',
      ),
    isNewly('locationId') &&
      location.archived &&
      Refusal.ofField('archived', 'locationId', `${location.name} is archived and takes no new permits.`),
    isNewly('typeId') &&
      type.archived &&
      Refusal.ofField('archived', 'typeId', `The permit type ${type.name} is archived.`),
    durationRefusal(draft, type),
    strangers.length > 0 &&
      Refusal.ofField(
        'not_eligible',
        'performerIds',
        `Performers must belong to ${company.name}, and these do not: ${columnOf(strangers, 'name').join(', ')}.`,
      ),
    draft.crewLeadId &&
      !draft.performerIds.includes(draft.crewLeadId) &&
      Refusal.ofField('bad_reference', 'crewLeadId', 'The crew lead must be one of the performers.'),
  ].filter(Boolean);
}

export const searchTextFor = (permit, { type, location, company, performers }, inCharge) =>
  searchTextOf(
    permit.number,
    type.name,
    location.name,
    location.tag,
    company.name,
    ...columnOf(performers, 'name'),
    permit.description,
    ...inCharge,
  );

/** Rewrites a permit's editable fields, and what is derived from them. */
export async function storeFields(tx, permit, references) {
  const { id, typeId, locationId, companyId, issuerId, description, plannedStart, plannedEnd } = permit;
  const { performerIds, crewLeadId, hazards, precautions, gasTestRequired, attachmentIds } = permit;
  await updateRecord(tx.db, 'permits', id, {
    ...{ typeId, locationId, companyId, issuerId, description, plannedStart, plannedEnd },
    ...{ performerIds, crewLeadId, hazards, precautions, gasTestRequired, attachmentIds },
    searchText: searchTextFor(permit, references, await namesInCharge(tx.db, permit)),
  });
  await tx.db('permitPerformers').where({ permitId: id }).delete();
  await insertRows(
    tx.db,
    'permitPerformers',
    performerIds.map((userId) => ({ permitId: id, userId })),
  );
  await attachFiles(tx, attachmentIds, { permitId: id, companyId }, 'attachmentIds');
  tx.touch(locationId);
}

async function nextNumber({ db, now, plant }) {
  const year = toPlantTime(now, plant.utcOffsets).date.slice(0, 4);
  const [{ issued }] = await db('permitCounters')
    .insert({ year, issued: 1 })
    .onConflict('year')
    .merge({ issued: db.raw('?? + 1', ['permitCounters.issued']) })
    .returning('issued');
  return `PTW-${year}-${String(issued).padStart(4, '0')}`;
}

/** An issuer's draft, or a contractor's request, which is a draft without an issuer. */
export async function createPermit(tx, draft) {
  const { user } = tx;
  const isIssuer = hasRole(user, 'issuer');
  const references = await loadReferences(tx, draft);
  if (!isIssuer && !supervises(user, draft.companyId))
    throw onlyFor("an issuer or the contractor's supervisor");
  enforce(draftRefusals(draft, references)[0]);

  const permit = await insertRecord(tx.db, 'permits', {
    ...draft,
    number: await nextNumber(tx),
    state: 'draft',
    version: 1,
    epoch: 1,
    [isIssuer ? 'issuerId' : 'requestedById']: user.id,
    createdAt: toIso(tx.now),
    searchText: '',
  });
  await storeFields(tx, permit, references);
  auditPermit(tx, isIssuer ? 'permit.drafted' : 'permit.requested', permit, { number: permit.number });
  if (!isIssuer) await mailThoseAwaited(tx, permit);
  return permit.id;
}

/** People are counted where their permit is, so it cannot move from under them. */
function moveRefusal(permit, { locationId }) {
  const inside = columnOf(openCheckIns(permit), 'name');
  const message = `Still checked in at ${permit.place.name}: ${inWords(inside)}. Check them out before you move this permit.`;
  return locationId !== permit.locationId && inside.length > 0
    ? Refusal.ofField('people_present', 'locationId', message)
    : null;
}

export async function editPermit(tx, id, changes) {
  const permit = await loadPermit(tx, id);
  enforce(actionRefusal('edit', { ...tx, permit }));
  const before = await tx.db('permits').where({ id }).first();
  const draft = { ...before, ...changes, issuerId: hasRole(tx.user, 'issuer') ? tx.user.id : null };
  if (changes.crewLeadId === undefined && !draft.performerIds.includes(draft.crewLeadId))
    draft.crewLeadId = null;
  if (draft.companyId !== before.companyId) draft.attachmentIds = changes.attachmentIds ?? [];

  const references = await loadReferences(tx, draft);
  enforce(draftRefusals(draft, references, before)[0] ?? moveRefusal(permit, draft));
  await storeFields(tx, draft, references);
  // The new company must not read why the last one's version ended.
  if (draft.companyId !== before.companyId) await updateRecord(tx.db, 'permits', id, { stateReason: null });
  tx.touch(before.locationId);
  auditPermit(tx, 'permit.edited', draft, { changes: differences(before, changes) });
}

export async function saveNewPermit(tx, { draftId, ...draft }) {
  if (!draftId) return createPermit(tx, draft);
  if (!(await tx.db('permits').where({ id: draftId }).first('id')))
    return createPermit(tx, { ...draft, id: draftId });
  await editPermit(tx, draftId, draft);
  return draftId;
}
