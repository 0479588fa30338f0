import { HOUR, MINUTE, permitSchema, toIso, toMs, uniqueNames } from '@work-permit/rules';
import { serverNow } from '../libs/clock';

// The editor's values are a permit's fields, plus `attachments` in place of their ids, the text still in the
// two "add" boxes, and `names` for the chosen records, so that a kept draft reads well with no connection.

const START_STEP_MS = 5 * MINUTE;
const USUAL_HOURS = 4;
const QUICK_HOURS = [1, 2, 4, 8, 12];

const NOTHING_TYPED = { otherHazard: '', otherPrecaution: '' };

const namesById = (records) => Object.fromEntries(records.map(({ id, name }) => [id, name]));

export const hoursAfter = (start, hours) => toIso(toMs(start) + hours * HOUR);

export const plannedHours = ({ plannedStart, plannedEnd }) =>
  plannedStart && plannedEnd ? (toMs(plannedEnd) - toMs(plannedStart)) / HOUR : null;

/** Rounded down, so that the crew can check in as soon as the permit is approved. */
export const startingNow = (now) => toIso(now - (now % START_STEP_MS));

export function quickHours(type) {
  const longest = type?.maxDurationHours ?? QUICK_HOURS.at(-1);
  return [...QUICK_HOURS.filter((hours) => hours < longest), longest];
}

/** A new start takes the end with it. */
export function movedTo(plannedStart, hours) {
  return plannedStart && hours > 0
    ? { plannedStart, plannedEnd: hoursAfter(plannedStart, hours) }
    : { plannedStart };
}

/** A type that allows less time than is planned shortens the plan. */
export const retyped = (values, type) => ({
  typeId: type.id,
  ...movedTo(values.plannedStart, Math.min(plannedHours(values), type.maxDurationHours)),
});

export const blankValues = ({ user, now, location }) => ({
  typeId: null,
  locationId: location?.id ?? null,
  description: '',
  ...movedTo(startingNow(now), USUAL_HOURS),
  companyId: user.companyId,
  performerIds: [],
  crewLeadId: null,
  hazards: [],
  precautions: [],
  gasTestRequired: false,
  attachments: [],
  ...NOTHING_TYPED,
  names: namesById([{ id: user.companyId, name: user.companyName }, ...(location ? [location] : [])]),
});

export const valuesOf = ({ content, gasTestAsked }) => ({
  typeId: content.type.id,
  locationId: content.location.id,
  description: content.description,
  plannedStart: content.plannedStart,
  plannedEnd: content.plannedEnd,
  companyId: content.company.id,
  performerIds: content.performers.map(({ id }) => id),
  crewLeadId: content.crewLeadId,
  hazards: content.hazards,
  precautions: content.precautions,
  gasTestRequired: gasTestAsked,
  attachments: content.attachments,
  ...NOTHING_TYPED,
  names: namesById([content.type, content.location, content.company, ...content.performers]),
});

/** The same job from now. Its precautions are only offered, since each must be thought about afresh. */
const afresh = (values, now) => ({
  ...values,
  ...movedTo(startingNow(now), plannedHours(values)),
  precautions: [],
  offeredPrecautions: uniqueNames([...(values.offeredPrecautions ?? []), ...values.precautions]),
});

export const copyOf = (permit, now) => ({
  ...afresh(valuesOf(permit), now),
  attachments: [],
});

/** A copy that was left unsaved until its time had passed was ticked for another day. */
export const resumedCopy = (kept, now) =>
  kept && toMs(kept.values.plannedEnd) <= now ? { ...kept, values: afresh(kept.values, now) } : kept;

/** An issuer may save an unfinished draft, but a contractor's request is sent as it is saved. */
export const requestSchema = () =>
  permitSchema
    .refine(({ plannedEnd }) => toMs(plannedEnd) > serverNow(), {
      path: ['plannedEnd'],
      error: 'The planned end has passed. Choose new times before you send the request.',
    })
    .refine(({ performerIds }) => performerIds.length > 0, {
      path: ['performerIds'],
      error: 'Add at least one performer before you send the request.',
    });

export const withEntry = (entries, typed) => uniqueNames([...entries, typed.trim()].filter(Boolean));

/** Text that was typed but not yet added counts too. */
export const toInput = ({
  attachments,
  otherHazard,
  otherPrecaution,
  offeredPrecautions,
  names,
  ...fields
}) => ({
  ...fields,
  hazards: withEntry(fields.hazards, otherHazard),
  precautions: withEntry(fields.precautions, otherPrecaution),
  attachmentIds: attachments.map(({ id }) => id),
});
