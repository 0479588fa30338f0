import { LIMITS } from '../limits.js';
import { ROLES } from '../people.js';
import { FENCE_M } from '../position.js';
import { Refusal } from '../refusal.js';
import { field, record } from './fields.js';

export const COMPANY_STATUSES = ['pending', 'approved', 'suspended'];
export const PERMIT_TYPE_ICONS = [
  'construct',
  'flame',
  'cube',
  'arrow-up',
  'flash',
  'water',
  'nuclear',
  'layers',
];

const roles = (label) =>
  field
    .list(label, field.choice(`each of ${label}`, ROLES))
    .transform((chosen) => [...new Set(chosen)])
    .default([]);

const handedDown = {
  hazards: field.names('hazards').default([]),
  areaAuthorityIds: field.ids('area authorities').default([]),
  allowedFrom: field.optional(field.timeOfDay('allowed from')),
  allowedTo: field.optional(field.timeOfDay('allowed to')),
  musterPoint: field.optional(field.text('muster point')),
};

export function allowedHoursRefusal({ allowedFrom, allowedTo }) {
  if (!allowedFrom !== !allowedTo) {
    const missing = allowedFrom ? 'allowedTo' : 'allowedFrom';
    return Refusal.ofField('malformed', missing, 'Give both "allowed from" and "allowed to", or neither.');
  }
  return allowedFrom && allowedFrom === allowedTo
    ? Refusal.ofField(
        'malformed',
        'allowedTo',
        '"Allowed to" must differ from "allowed from". Clear both to allow any hour.',
      )
    : null;
}

/** 0, 0 is what a receiver without a fix reports. A location that was stored there can still be edited. */
export const coordinatesRefusal = ({ lat, lng }, before) =>
  lat === 0 && lng === 0 && (before?.lat !== 0 || before?.lng !== 0)
    ? Refusal.ofField('malformed', 'lat', 'Latitude and longitude are both 0. Enter where the location is.')
    : null;

export const areaSchema = record({
  name: field.text('name'),
  ...handedDown,
  archived: field.flag('archived').default(false),
});

export const locationSchema = record({
  name: field.text('name'),
  area: field.text('area'),
  tag: field.optional(field.text('tag', 60)),
  parentId: field.optional(field.id('parent location')),
  lat: field.latitude(),
  lng: field.longitude(),
  radiusM: field.optional(field.integer('check-in radius', 5, FENCE_M)),
  maxPersons: field.optional(field.integer('maximum number of people', 1, 10_000)),
  connectedIds: field.ids('connected locations').default([]),
  ...handedDown,
  archived: field.flag('archived').default(false),
});

export const companySchema = record({
  name: field.text('name'),
  type: field.choice('type', ['internal', 'external']),
  status: field.choice('status', COMPANY_STATUSES).optional(),
  statusReason: field.optional(field.text('reason', LIMITS.note)),
  parentId: field.optional(field.id('main contractor')),
  contractUntil: field.optional(field.date('contract end')),
  contactName: field.optional(field.text("contact's name")),
  contactPhone: field.optional(field.text("contact's phone", 40)),
  contactEmail: field.optional(field.email("contact's e-mail")),
  sponsorId: field.optional(field.id('sponsor')),
  permitTypeIds: field.ids('permit types').default([]),
  areaIds: field.ids('areas', 1000).default([]),
  active: field.flag('active').default(true),
});

export const userSchema = record({
  name: field.text('name'),
  email: field.optional(field.email()),
  phone: field.optional(field.text('phone', 40)),
  badge: field.optional(field.text('badge', 60)),
  companyId: field.id('company'),
  roles: roles('roles'),
  active: field.flag('active').default(true),
});

export const permitTypeSchema = record({
  name: field.text('name'),
  icon: field.choice('icon', PERMIT_TYPE_ICONS).default('construct'),
  requiredQualIds: field.names('required qualifications').default([]),
  requiredSignerRoles: roles('required signers'),
  maxDurationHours: field.integer('longest duration', 1, 8784),
  gasTestRequired: field.flag('gas test required').default(false),
  maxLel: field.optional(field.number('highest LEL', 0, 100)),
  usualHazards: field.names('usual hazards').default([]),
  usualPrecautions: field.names('usual precautions', 500).default([]),
  archived: field.flag('archived').default(false),
});

export const paperSchema = record({
  kind: field.text('kind'),
  // Null means that it never expires.
  validUntil: field.date('valid until').nullable(),
  fileId: field.optional(field.id('file')),
  archived: field.flag('archived').default(false),
});

export const qualificationSchema = paperSchema.extend({ userId: field.id('person') });

export const settingsSchema = record({
  name: field.text('plant name'),
  browserSigning: field.flag('signing in browsers'),
  maxAccuracyM: field.integer('weakest GPS accuracy', 5, 500),
  minOxygen: field.number('lowest oxygen', 17, 20.9),
  maxOxygen: field.number('highest oxygen', 20.9, 25),
  lelBelow: field.number('flammable gas limit', 0.1, 25),
  maxH2s: field.number('highest H2S', 0, 20),
  maxCo: field.number('highest CO', 0, 100),
  gasTestMinutes: field.integer('life of a gas test', 5, 720),
  conflictDistanceM: field.integer('conflict distance', 0, 500),
  requiredPaperKinds: field.names('required papers'),
  externalQualificationKinds: field.names("contractors' qualifications"),
  emergencyInstructions: field.text('emergency instructions', LIMITS.note),
});
