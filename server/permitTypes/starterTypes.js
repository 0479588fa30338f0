import { permitTypeSchema } from '#rules';
import { setConflictRule } from '../conflicts/rules.js';
import { createPermitType } from './permitTypes.js';

const ROUTINE = ['issuer', 'area_authority'];
const HIGH_RISK = [...ROUTINE, 'safety_officer'];

const STARTER_TYPES = {
  hotWork: {
    name: 'Hot work',
    icon: 'flame',
    requiredQualIds: ['hot work'],
    requiredSignerRoles: HIGH_RISK,
    maxDurationHours: 12,
    gasTestRequired: true,
    maxLel: 0,
    usualHazards: ['Sparks and hot metal', 'Welding fumes', 'Gas cylinders'],
    usualPrecautions: [
      'Combustibles removed or covered',
      'Drains and openings covered',
      'Extinguisher at hand',
      'Fire watch during and after the work',
    ],
  },
  confinedSpace: {
    name: 'Confined space',
    icon: 'cube',
    requiredQualIds: ['confined space'],
    requiredSignerRoles: HIGH_RISK,
    maxDurationHours: 8,
    gasTestRequired: true,
    usualHazards: ['Lack of oxygen', 'Toxic residue', 'Narrow way out'],
    usualPrecautions: [
      'Lines isolated and blinded',
      'Space drained and ventilated',
      'Attendant at the entrance',
      'Rescue equipment ready',
      'Personal gas monitor worn',
    ],
  },
  height: {
    name: 'Work at height',
    icon: 'arrow-up',
    requiredQualIds: ['work at height'],
    requiredSignerRoles: ROUTINE,
    maxDurationHours: 12,
    usualHazards: ['Fall from height', 'Falling objects', 'Wind'],
    usualPrecautions: [
      'Harness clipped to a tested anchor',
      'Scaffold inspected and tagged',
      'Area below fenced off',
      'Tools tethered',
    ],
  },
  electrical: {
    name: 'Electrical',
    icon: 'flash',
    requiredQualIds: ['electrical'],
    requiredSignerRoles: HIGH_RISK,
    maxDurationHours: 12,
    usualHazards: ['Electric shock', 'Arc flash', 'Stored energy'],
    usualPrecautions: [
      'Isolated, locked and tagged',
      'Proved dead',
      'Earthed and short-circuited',
      'Live parts nearby screened',
    ],
  },
  general: {
    name: 'General',
    icon: 'construct',
    requiredSignerRoles: ROUTINE,
    maxDurationHours: 24,
    usualHazards: ['Slips and trips', 'Manual handling', 'Moving machinery'],
    usualPrecautions: ['Work area marked', 'Protective equipment worn', 'Equipment isolated'],
  },
};

const STARTER_CONFLICTS = [
  ['hotWork', 'confinedSpace', 'block'],
  ['hotWork', 'hotWork', 'warn'],
  ['hotWork', 'height', 'warn'],
  ['hotWork', 'general', 'warn'],
  ['confinedSpace', 'electrical', 'warn'],
  ['electrical', 'electrical', 'warn'],
  ['height', 'general', 'warn'],
];

/** Five usual permit types and how they get along, for a plant to adapt. Returns their ids by key. */
export async function addStarterTypes(tx) {
  const ids = {};
  for (const [key, type] of Object.entries(STARTER_TYPES))
    ids[key] = await createPermitType(tx, permitTypeSchema.parse(type));
  for (const [one, other, level] of STARTER_CONFLICTS)
    await setConflictRule(tx, { typeIds: [ids[one], ids[other]], level });
  return ids;
}
