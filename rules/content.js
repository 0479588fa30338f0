import { configure } from 'safe-stable-stringify';
import { UNAPPROVED_STATES } from './permit.js';
import { pathOf } from './place.js';
import { distanceM } from './position.js';
import { requiredSteps } from './signers.js';
import { nameKey, uniqueNames } from './text.js';

const withSortedKeys = configure({ strict: true });

/** RFC 8785: the one spelling of a value that hashes and signatures are made over. */
export const canonicalJson = (value) => withSortedKeys(value);

const named = ({ id, name }) => ({ id, name });

/** Everything that a signer sees and signs, with names as they read now. It is frozen at submit. */
export function permitContent({ permit, type, place, company, issuer, performers, attachments, settings }) {
  return {
    id: permit.id,
    number: permit.number,
    version: permit.version,
    description: permit.description,
    plannedStart: permit.plannedStart,
    plannedEnd: permit.plannedEnd,
    hazards: permit.hazards,
    precautions: permit.precautions,
    gasTestRequired: permit.gasTestRequired || type.gasTestRequired,
    requiredSteps: requiredSteps(permit, type),
    type: { ...named(type), icon: type.icon, requiredQualIds: type.requiredQualIds, maxLel: type.maxLel },
    location: {
      ...named(place),
      tag: place.tag,
      area: place.area,
      within: place.within,
      lat: place.lat,
      lng: place.lng,
      hazards: place.hazards,
      musterPoint: place.musterPoint,
    },
    company: { ...named(company), type: company.type },
    issuer: issuer ? named(issuer) : null,
    performers: performers.map(named),
    crewLeadId: permit.crewLeadId,
    attachments: attachments.map(({ id, name, mediaType, sha256 }) => ({ id, name, mediaType, sha256 })),
    emergencyInstructions: settings.emergencyInstructions,
  };
}

/** The work's own hazards, and those of its location. */
export const hazardsOf = (content) => uniqueNames([...content.hazards, ...content.location.hazards]);

/** Closing from a later version that was never approved sets that version aside. */
export const closesEarlierVersion = (permit) =>
  Boolean(permit.startedAt) && UNAPPROVED_STATES.includes(permit.state);

export const contentToSign = (permit, step) =>
  step === 'close' && closesEarlierVersion(permit)
    ? { content: permit.approvedContent, contentHash: permit.approvedContentHash }
    : { content: permit.content, contentHash: permit.contentHash };

const names = (records) => records.map(({ name }) => name);

const COMPARED_FIELDS = {
  type: (content) => content.type.name,
  location: ({ location }) => `${location.name} (${location.tag ?? pathOf(location)})`,
  description: (content) => content.description,
  plannedStart: (content) => content.plannedStart,
  plannedEnd: (content) => content.plannedEnd,
  company: (content) => content.company.name,
  issuer: (content) => content.issuer?.name ?? null,
  performers: (content) => names(content.performers),
  crewLead: (content) => content.performers.find(({ id }) => id === content.crewLeadId)?.name ?? null,
  hazards: (content) => content.hazards,
  locationHazards: (content) => content.location.hazards,
  precautions: (content) => content.precautions,
  gasTestRequired: (content) => content.gasTestRequired,
  attachments: (content) => content.attachments.map(({ name, sha256 }) => `${name} (${sha256.slice(0, 6)})`),
};

/** What differs between two versions, as [{ field, from, to }]. */
export const contentChanges = (earlier, later) =>
  Object.entries(COMPARED_FIELDS)
    .map(([field, read]) => ({ field, from: read(earlier), to: read(later) }))
    .filter(({ from, to }) => canonicalJson(from) !== canonicalJson(to));

/** How a location differs from the way it was described (`signed`), in sentences. */
export function placeChanges(signed, place) {
  const known = signed.hazards.map(nameKey);
  const gained = place.hazards.filter((hazard) => !known.includes(nameKey(hazard)));
  const movedM = Math.round(distanceM(signed, place));
  return [
    ...gained.map((hazard) => `${place.name} has a new hazard: ${hazard}.`),
    movedM > 0 && `${place.name} has moved by ${movedM} m.`,
    signed.area !== place.area && `${place.name} is now in ${place.area}, not ${signed.area}.`,
  ].filter(Boolean);
}
