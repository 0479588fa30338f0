import { configure } from 'safe-stable-stringify';
import { strictestLel } from './demands.js';
import { isFinished } from './permit.js';
import { pathOf } from './place.js';
import { distanceM } from './position.js';
import { requiredSteps } from './signers.js';
import { nameKey, uniqueNames } from './text.js';

const withSortedKeys = configure({ strict: true });

/** RFC 8785: the one spelling of a value that hashes and signatures are made over. */
export const canonicalJson = (value) => withSortedKeys(value);

const named = ({ id, name }) => ({ id, name });

/**
 * Everything that a signer sees and signs, with names as they read now. It is frozen at submit. Started work keeps
 * at least the signers and the gas test of its content that is `inForce`. This is the first format of a content: a
 * later one must state its number, and leave stored contents as they are.
 */
export function permitContent({ permit, type, place, company, issuer, performers, attachments, ...rest }) {
  const { settings, inForce } = rest;
  return {
    id: permit.id,
    number: permit.number,
    version: permit.version,
    description: permit.description,
    plannedStart: permit.plannedStart,
    plannedEnd: permit.plannedEnd,
    hazards: permit.hazards,
    precautions: permit.precautions,
    gasTestRequired: [permit, type, inForce].some((source) => source?.gasTestRequired),
    requiredSteps: requiredSteps(permit, type, inForce),
    type: {
      ...named(type),
      icon: type.icon,
      requiredQualIds: type.requiredQualIds,
      maxLel: strictestLel(type, inForce?.type),
    },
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

/** The fields of a permit that a content was made from. */
export const termsOf = (content) => ({
  typeId: content.type.id,
  locationId: content.location.id,
  companyId: content.company.id,
  issuerId: content.issuer?.id ?? null,
  description: content.description,
  plannedStart: content.plannedStart,
  plannedEnd: content.plannedEnd,
  performerIds: content.performers.map(({ id }) => id),
  crewLeadId: content.crewLeadId,
  hazards: content.hazards,
  precautions: content.precautions,
  gasTestRequired: content.gasTestRequired,
  attachmentIds: content.attachments.map(({ id }) => id),
});

/** Closing from a later version that was never approved sets that version aside. */
export const closesEarlierVersion = ({ inForce, proposed }) => Boolean(inForce && proposed);

export const contentToSign = ({ inForce, proposed }, step) =>
  step === 'close' ? (inForce ?? proposed) : (proposed ?? inForce);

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
    signed.musterPoint !== place.musterPoint &&
      `The muster point for ${place.name} is ${place.musterPoint ? `now ${place.musterPoint}` : 'no longer named'}.`,
    signed.area !== place.area && `${place.name} is now in ${place.area}, not ${signed.area}.`,
  ].filter(Boolean);
}

export const instructionChanges = (signed, { emergencyInstructions }) =>
  signed.emergencyInstructions === emergencyInstructions
    ? []
    : [`The emergency instructions are now: ${emergencyInstructions}`];

/** What a crew must know today. An open permit follows its location and the plant, and a finished one is a record. */
export function safeguardsOf(permit, settings, content = permit.content) {
  const [place, plant] = isFinished(permit) ? [content.location, content] : [permit.place, settings];
  return {
    hazards: uniqueNames([...hazardsOf(content), ...place.hazards]),
    musterPoint: place.musterPoint,
    emergencyInstructions: plant.emergencyInstructions,
  };
}
