export * from './actions.js';
export * from './alertChanges.js';
export * from './alerts.js';
export * from './areaStop.js';
export * from './attachments.js';
export * from './board.js';
export * from './checkIn.js';
export * from './conflicts.js';
export * from './content.js';
export * from './demands.js';
export * from './eligibility.js';
export * from './gas.js';
export * from './lifecycle.js';
export * from './limits.js';
export * from './numbers.js';
export * from './obstacles.js';
export * from './orders.js';
export * from './people.js';
export * from './permit.js';
export * from './place.js';
export * from './plantTime.js';
export * from './position.js';
export * from './queued.js';
export * from './refusal.js';
export * from './reminders.js';
export * from './rollCall.js';
export * from './signature.js';
export * from './signers.js';
export * from './stateLabels.js';
export * from './strokes.js';
export * from './text.js';
export * from './visits.js';

// By name, because a star would make the app build every schema before its first screen.
export {
  codeRequestSchema,
  deviceRegistrationSchema,
  passwordChangeSchema,
  profileSchema,
  setUpSchema,
  signInSchema,
  signingKeySchema,
} from './schemas/account.js';
export { checkInSchema, checkOutSchema, signatureSchema, stopWorkSchema } from './schemas/queueable.js';
export { changesTo, errorsByField, field, fieldErrors, record } from './schemas/fields.js';
export {
  conflictOverrideSchema,
  conflictRuleSchema,
  gasTestSchema,
  newPermitSchema,
  noteSchema,
  permitSchema,
  reasonSchema,
} from './schemas/permit.js';
export {
  COMPANY_STATUSES,
  PERMIT_TYPE_ICONS,
  allowedHoursRefusal,
  areaSchema,
  companySchema,
  coordinatesRefusal,
  locationSchema,
  paperSchema,
  permitTypeSchema,
  qualificationSchema,
  settingsSchema,
  userSchema,
} from './schemas/registry.js';
