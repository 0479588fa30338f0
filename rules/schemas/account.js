import { LIMITS } from '../limits.js';
import { field, record } from './fields.js';
import { userSchema } from './registry.js';

const anyPassword = (label) => field.verbatim(label, LIMITS.passwordMax);
const newPassword = anyPassword('password').min(
  LIMITS.passwordMin,
  `Password must be at least ${LIMITS.passwordMin} characters long.`,
);
const deviceLabel = field.optional(field.text('device name'));

export const codeRequestSchema = record({ email: field.email() });

export const signInSchema = record({
  email: field.email(),
  code: field.text('code', 40).optional(),
  password: anyPassword('password').min(1, 'Password is required.').optional(),
  label: deviceLabel,
}).refine(({ code, password }) => code || password, {
  path: ['code'],
  error: 'A code or a password is required.',
});

export const passwordChangeSchema = record({
  currentPassword: field.optional(anyPassword('current password')),
  password: newPassword,
});

export const profileSchema = userSchema.pick({ phone: true });

export const setUpSchema = record({
  token: field.text('set-up token'),
  plantName: field.text('plant name'),
  timeZone: field.text('time zone'),
  name: field.text('name'),
  email: field.email(),
  password: newPassword,
  browserSigning: field.flag('signing in browsers'),
  starterTypes: field.flag('starter permit types').default(false),
});

export const signingKeySchema = record({
  deviceId: field.id('device id'),
  publicKey: field.text('public key', 1000),
  label: deviceLabel,
  simulated: field.flag('simulated').default(false),
});

export const deviceRegistrationSchema = record({
  pushHandle: field.text('push handle', 500),
  platform: field.text('platform', 40),
});
