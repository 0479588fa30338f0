import { isAmong, precedesTightening } from './demands.js';
import { hasRole } from './people.js';
import { openCheckInOf } from './permit.js';
import { toMs, toPlantTime } from './plantTime.js';
import { Refusal } from './refusal.js';
import { isOfQualification, shortfallInWords } from './shortfallWords.js';
import { nameKey, uniqueNames } from './text.js';

// A shortfall is one thing that stands between a person, a company or a location and the work:
// { userId | companyId | locationId, name, item, reason, until?, what?, message }.

/** The last plant day that papers must cover. Work that overruns needs them for today as well. */
export const lastWorkDay = (plannedEnd, now, utcOffsets) =>
  toPlantTime(Math.max(toMs(plannedEnd) - 1, now), utcOffsets).date;

/** The qualifications or papers that count: verified and not withdrawn. */
export const counts = (document) => document.status === 'verified' && !document.archived;

const covers = ({ validUntil }, day) => validUntil === null || validUntil >= day;

function documentGaps(documents, kinds, lastDay) {
  return kinds.flatMap((kind) => {
    const ofKind = documents.filter(
      (document) => nameKey(document.kind) === nameKey(kind) && !document.archived,
    );
    if (ofKind.some((document) => counts(document) && covers(document, lastDay))) return [];
    if (ofKind.some((document) => document.status === 'pending' && covers(document, lastDay))) {
      return { item: kind, reason: 'unverified' };
    }
    const validUntil = ofKind
      .filter(counts)
      .map((document) => document.validUntil)
      .sort()
      .at(-1);
    return validUntil
      ? { item: kind, reason: 'expired', until: validUntil }
      : { item: kind, reason: 'lacking' };
  });
}

const shortfallsOf = (subject, gaps) =>
  gaps
    .filter(Boolean)
    .map((gap) => ({ ...subject, ...gap, message: shortfallInWords({ ...subject, ...gap }) }));

export const requiredKinds = (type, company, settings) =>
  uniqueNames([
    ...type.requiredQualIds,
    ...(company.type === 'external' ? settings.externalQualificationKinds : []),
  ]);

export const personShortfalls = (person, { company, kinds, lastDay }) =>
  shortfallsOf({ userId: person.id, name: person.name }, [
    !person.active && { item: 'active account', reason: 'deactivated' },
    person.barred && { item: 'site access', reason: 'barred' },
    !hasRole(person, 'performer') && { item: 'performer role', reason: 'no_role' },
    person.companyId !== company.id && { item: 'company', reason: 'other_company', what: company.name },
    ...documentGaps(person.qualifications, kinds, lastDay),
  ]);

/** A company's own standing, whatever the work. */
function standingGaps(company, lastDay, settings) {
  const { contractUntil } = company;
  const paperKinds = company.type === 'external' ? settings.requiredPaperKinds : [];
  return [
    !company.active && { item: 'active company', reason: 'archived' },
    company.status === 'pending' && { item: 'approval', reason: 'unapproved' },
    company.status === 'suspended' && { item: 'approval', reason: 'suspended' },
    contractUntil &&
      contractUntil < lastDay && { item: 'contract', reason: 'contract_ended', until: contractUntil },
    ...documentGaps(company.papers, paperKinds, lastDay),
  ];
}

/** `parents` are the contractors that `company` works under. `work`, if given, is { type, place }. */
export function companyShortfalls(company, { parents, work, lastDay, settings }) {
  const clearance = (item, ids, id, what) =>
    ids.length > 0 && !ids.includes(id) && { item, reason: 'not_cleared', what };
  return shortfallsOf({ companyId: company.id, name: company.name }, [
    ...standingGaps(company, lastDay, settings),
    work && clearance('permit type', company.permitTypeIds, work.type.id, work.type.name),
    work && clearance('area', company.areaIds, work.place.areaId, work.place.area),
    parents.some((parent) => standingGaps(parent, lastDay, settings).some(Boolean)) && {
      item: 'main contractor',
      reason: 'main_contractor',
    },
  ]);
}

/** The one eligibility rule. `crew` is { company, parents, performers }, each with its documents. */
export function permitShortfalls({ content, demands, place, crew }, { now, plant }) {
  const { company, parents, performers } = crew;
  const { settings } = plant;
  const lastDay = lastWorkDay(content.plannedEnd, now, plant.utcOffsets);
  const kinds = requiredKinds(demands, company, settings);
  return [
    ...shortfallsOf({ locationId: place.id, name: place.name }, [
      place.archived && { item: 'location', reason: 'archived' },
    ]),
    ...companyShortfalls(company, { parents, work: { type: content.type, place }, lastDay, settings }),
    ...performers.flatMap((person) => personShortfalls(person, { company, kinds, lastDay })),
  ];
}

/** What is amiss with work that is going on. A qualification that its type added later counts from the next check-in. */
export function pressingShortfalls(permit, context) {
  const { content, crew, plannedEnd } = permit;
  // Until the planned end, time alone changes nothing: what was needed at the start covers it.
  const shortfalls =
    crew && context.now >= toMs(plannedEnd) ? permitShortfalls(permit, context) : permit.shortfalls;
  return shortfalls.filter((shortfall) => {
    const signedKinds = requiredKinds(content.type, content.company, context.plant.settings);
    if (!isOfQualification(shortfall) || isAmong(signedKinds, shortfall.item)) return true;
    const checkIn = openCheckInOf(permit, shortfall.userId);
    return checkIn && !precedesTightening(permit, checkIn.serial);
  });
}

export const eligibilityRefusal = (shortfalls) =>
  shortfalls.length === 0
    ? null
    : new Refusal('not_eligible', shortfalls.map(({ message }) => message).join(' '), { shortfalls });

/** What bars these people: their own shortfalls, and those that bar everybody. */
export const shortfallsBarring = ({ shortfalls }, ...userIds) =>
  shortfalls.filter(({ userId }) => !userId || userIds.includes(userId));
