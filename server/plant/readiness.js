import { activeHoldersOf } from '../people/load.js';

const NO_AUTHORITIES = '[]';

/** What a new plant still lacks for its first permit, in the order in which it is best added. */
export async function readinessOf({ db }) {
  const exists = async (query) => Boolean(await query.first());
  const someone = (role) => exists(activeHoldersOf(db, role));
  const types = await db('permitTypes').where({ archived: false });
  const hasNamedAuthority = await exists(
    db('locations')
      .join('areas', 'areas.id', 'locations.areaId')
      .whereNot('locations.areaAuthorityIds', NO_AUTHORITIES)
      .orWhereNot('areas.areaAuthorityIds', NO_AUTHORITIES)
      .select('locations.id'),
  );

  const steps = [
    [
      'location',
      await exists(db('locations').where({ archived: false })),
      'Add a location',
      'A place where work is done, with its coordinates.',
    ],
    [
      'permit_type',
      types.length > 0,
      'Add a permit type',
      'It says who must sign and what performers must hold.',
    ],
    [
      'issuer',
      await someone('issuer'),
      'Add an issuer',
      'The supervisor who drafts permits and signs them first.',
    ],
    [
      'area_authority',
      await someone('area_authority'),
      'Add an area authority',
      'Someone other than the issuer, who confirms that a location is safe.',
    ],
    [
      'location_authority',
      hasNamedAuthority,
      "Name a location's authority",
      'Open the location and choose who signs for it.',
    ],
    [
      'safety_officer',
      await someone('safety_officer'),
      'Add a safety officer',
      'A third person, who signs high-risk permits and resolves alerts.',
    ],
    [
      'performer',
      await someone('performer'),
      'Add a performer',
      'A worker who accepts permits and checks in.',
    ],
    [
      'qualification',
      types.every(({ requiredQualIds }) => requiredQualIds.length === 0) ||
        (await exists(db('qualifications'))),
      'Record a qualification',
      'Performers need the qualifications that a permit type requires.',
    ],
  ];
  return { steps: steps.map(([key, done, title, hint]) => ({ key, done, title, hint })) };
}
