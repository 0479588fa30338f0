import { hasRole } from './people.js';
import { toMs, toPlantTime } from './plantTime.js';
import { Refusal } from './refusal.js';
import { nameKey, uniqueNames } from './text.js';

// A shortfall is one thing that stands between a person, a company or a location and the work:
// { userId | companyId | locationId, name, item, message }.

/** The last plant day that papers must cover. Work that overruns needs them for today as well. */
export const lastWorkDay = (plannedEnd, now, utcOffsets) =>
  toPlantTime(Math.max(toMs(plannedEnd) - 1, now), utcOffsets).date;

/** The qualifications or papers that count: verified and not withdrawn. */
export const counts = (document) => document.status === 'verified' && !document.archived;

const covers = ({ validUntil }, day) => validUntil === null || validUntil >= day;

function documentGaps(holder, documents, kinds, lastDay) {
  return kinds.flatMap((kind) => {
    const ofKind = documents.filter(
      (document) => nameKey(document.kind) === nameKey(kind) && !document.archived,
    );
    if (ofKind.some((document) => counts(document) && covers(document, lastDay))) return [];
    if (ofKind.some((document) => document.status === 'pending' && covers(document, lastDay))) {
      return [[kind, `${holder.name}'s "${kind}" has not been verified yet.`]];
    }
    const validUntil = ofKind
      .filter(counts)
      .map((document) => document.validUntil)
      .sort()
      .at(-1);
    return validUntil
      ? [[kind, `${holder.name}'s "${kind}" is valid only until ${validUntil}.`]]
      : [[kind, `${holder.name} lacks "${kind}".`]];
  });
}

const shortfallsOf = (subject, gaps) =>
  gaps.filter(Boolean).map(([item, message]) => ({ ...subject, item, message }));

export const requiredKinds = (type, company, settings) =>
  uniqueNames([
    ...type.requiredQualIds,
    ...(company.type === 'external' ? settings.externalQualificationKinds : []),
  ]);

export function personShortfalls(person, { company, kinds, lastDay }) {
  const { name } = person;
  return shortfallsOf({ userId: person.id, name }, [
    !person.active && ['active account', `${name}'s account is deactivated.`],
    person.barred && ['site access', `${name} is barred from the plant.`],
    !hasRole(person, 'performer') && ['performer role', `${name} does not have the performer role.`],
    person.companyId !== company.id && ['company', `${name} does not belong to ${company.name}.`],
    ...documentGaps(person, person.qualifications, kinds, lastDay),
  ]);
}

/** A company's own standing, whatever the work. */
function standingGaps(company, lastDay, settings) {
  const { name, contractUntil } = company;
  const paperKinds = company.type === 'external' ? settings.requiredPaperKinds : [];
  return [
    !company.active && ['active company', `${name} is archived.`],
    company.status === 'pending' && ['approval', `${name} has not been approved by the plant.`],
    company.status === 'suspended' && ['approval', `${name} is suspended.`],
    contractUntil &&
      contractUntil < lastDay && ['contract', `${name}'s contract runs only until ${contractUntil}.`],
    ...documentGaps(company, company.papers, paperKinds, lastDay),
  ];
}

/** `parents` are the contractors that `company` works under. `work`, if given, is { type, place }. */
export function companyShortfalls(company, { parents, work, lastDay, settings }) {
  const allows = (ids, id) => ids.length === 0 || ids.includes(id);
  const { name } = company;
  return shortfallsOf({ companyId: company.id, name }, [
    ...standingGaps(company, lastDay, settings),
    work &&
      !allows(company.permitTypeIds, work.type.id) && [
        'permit type',
        `${name} is not cleared for ${work.type.name}.`,
      ],
    work &&
      !allows(company.areaIds, work.place.areaId) && [
        'area',
        `${name} is not cleared for ${work.place.area}.`,
      ],
    // The subcontractor reads this sentence, and may not read another company's papers.
    parents.some((parent) => standingGaps(parent, lastDay, settings).some(Boolean)) && [
      'main contractor',
      `${name} works under a main contractor that is not cleared to work.`,
    ],
  ]);
}

/** The one eligibility rule. `crew` is { company, parents, performers }, each with its documents. */
export function permitShortfalls({ content, place, crew }, { now, plant }) {
  const { company, parents, performers } = crew;
  const { settings } = plant;
  const lastDay = lastWorkDay(content.plannedEnd, now, plant.utcOffsets);
  const kinds = requiredKinds(content.type, company, settings);
  return [
    ...shortfallsOf({ locationId: place.id, name: place.name }, [
      place.archived && ['location', `${place.name} is archived.`],
    ]),
    ...companyShortfalls(company, { parents, work: { type: content.type, place }, lastDay, settings }),
    ...performers.flatMap((person) => personShortfalls(person, { company, kinds, lastDay })),
  ];
}

export const eligibilityRefusal = (shortfalls) =>
  shortfalls.length === 0
    ? null
    : new Refusal('not_eligible', shortfalls.map(({ message }) => message).join(' '), { shortfalls });

/** What bars one person: their own shortfalls, and those that bar everybody. Without a person, only the latter. */
export const shortfallsBarring = (permit, userId) =>
  permit.shortfalls.filter((shortfall) => !shortfall.userId || shortfall.userId === userId);
