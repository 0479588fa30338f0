import { Refusal } from './refusal.js';
import { inWords } from './text.js';

const ROLE_PHRASES = {
  issuer: 'an issuer',
  area_authority: 'an area authority',
  safety_officer: 'a safety officer',
  performer: 'a performer',
  administrator: 'an administrator',
  contractor_supervisor: 'a contractor supervisor',
};

export const ROLES = Object.keys(ROLE_PHRASES);
const EXTERNAL_ROLES = ['performer', 'contractor_supervisor'];
/** Those who keep and verify qualifications and papers, and see timed strokes. */
export const REGISTRAR_ROLES = ['safety_officer', 'administrator'];
/** Those who oversee work in the field. */
export const OVERSEER_ROLES = ['issuer', 'area_authority', 'safety_officer'];

export const hasRole = (user, ...roles) => roles.some((role) => user.roles.includes(role));

/** Those who organise work, and so need more than their own jobs show. */
export const ORGANISER_ROLES = ROLES.filter((role) => role !== 'performer');

export const onlyFor = (who) => new Refusal('forbidden', `Only ${who} can do this.`);

export function roleRefusal(user, ...roles) {
  if (hasRole(user, ...roles)) return null;
  const phrases = roles.map((role) => ROLE_PHRASES[role]);
  return onlyFor(inWords(phrases, 'or'));
}

export const isAuthorityAt = (place, user) =>
  hasRole(user, 'area_authority') && place.areaAuthorityIds.includes(user.id);

export const supervises = (user, companyId) =>
  hasRole(user, 'contractor_supervisor') && user.companyId === companyId;

export const rolesOpenTo = (company) =>
  company.type === 'external' ? EXTERNAL_ROLES : ROLES.filter((role) => role !== 'contractor_supervisor');
