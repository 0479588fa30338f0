import { CONFLICT_LEVELS } from '../conflicts.js';
import { LIMITS } from '../limits.js';
import { field, record } from './fields.js';

export const permitSchema = record({
  typeId: field.id('permit type'),
  locationId: field.id('location'),
  description: field.text('description', LIMITS.description),
  plannedStart: field.instant('planned start'),
  plannedEnd: field.instant('planned end'),
  companyId: field.id('company'),
  performerIds: field.ids('performers', LIMITS.performers).default([]),
  crewLeadId: field.optional(field.id('crew lead')),
  hazards: field.names('hazards').default([]),
  precautions: field.names('precautions', 500).default([]),
  gasTestRequired: field.flag('gas test required').default(false),
  attachmentIds: field.ids('attachments', LIMITS.attachments).default([]),
});

/** A device names its new draft, so that saving again after a lost answer changes that draft and makes no other. */
export const newPermitSchema = permitSchema.extend({ draftId: field.optional(field.token('draft id')) });

export const reasonSchema = record({ reason: field.text('reason', LIMITS.note) });

/** The version that was on screen. If it is given, the request is refused once another has taken its place. */
const seenVersion = field.integer('version', 1, 1e6).optional();

export const noteSchema = record({ note: field.text('note', LIMITS.note) });

export const gasTestSchema = record({
  oxygen: field.number('oxygen', 0, 100),
  lel: field.number('flammable gas (LEL)', 0, 100),
  h2s: field.number('H2S', 0, 100_000),
  co: field.number('CO', 0, 100_000),
  instrument: field.text('instrument'),
});

export const conflictRuleSchema = record({
  typeIds: field
    .list('permit types', field.id('each permit type'), 2)
    .refine((typeIds) => typeIds.length === 2, 'Permit types must name two types.'),
  level: field.choice('level', CONFLICT_LEVELS),
});

export const conflictOverrideSchema = reasonSchema.extend({
  permitId: field.id('the other permit'),
  version: seenVersion,
  otherVersion: seenVersion,
});
