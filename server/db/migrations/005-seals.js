import { nameKey } from '#rules';
import { renamesOf } from '../../evidence/names.js';
import { indexRenames, namesInCharge } from '../../permits/search.js';
import { isPostgres } from '../connect.js';
import { addPostgresTrigger } from '../formerRows.js';
import { noteUpgrade, upgradeSeals } from '../noteUpgrade.js';
import { pagesOf } from '../paging.js';
import { columnOf, groupBy, indexById } from '../rows.js';
import { addSearchText } from '../search.js';

const MIGRATION = '005-seals';

const SEAL_VERSIONS = {
  ...{ permit: 2, check_in: 2, gas_test: 2, alert: 2, file: 2 },
  ...{ plant: 1, company: 1, user: 1, session: 1, qualification_kind: 1, qualification: 1, paper: 1 },
  ...{ area: 1, location: 1, permit_type: 1, conflict_rule: 1, check_out: 1, obstacle: 1 },
};

const SEALED_AS_BEFORE = ['signature', 'signing_key', 'conflict_override'];

async function addFormerRows(db) {
  await db.raw(
    `create unlogged table "formerRows" (
       serial bigserial, writer bigint not null default txid_current(), kind text not null, id text not null, was jsonb
     )`,
  );
  await db.raw(
    `create function note_former_row() returns trigger language plpgsql as $$ begin
       insert into "formerRows" (kind, id, was) values (tg_argv[0], coalesce(old.id, new.id), to_jsonb(old) - 'bytes');
       return null;
     end $$`,
  );
  for (const kind of SEALED_AS_BEFORE) await addPostgresTrigger(db, kind, 1);
}

/** A content has only its area's name, which that area may since have given up and another have taken. */
async function addAreasOfVersions(db) {
  await db.raw('alter table ?? add column ?? text', ['permitVersions', 'areaId']);
  const areas = await db('areas').select('id', 'name');
  const renames = await renamesOf(db, columnOf(areas, 'id'));
  const bearersOf = groupBy(
    areas.flatMap(({ id, name }) =>
      [name, ...columnOf(renames(id), 'from')].map((borne) => ({ id, key: nameKey(borne) })),
    ),
    'key',
  );
  const locations = indexById(await db('locations').select('id', 'areaId'));

  for await (const permits of pagesOf(db('permits').select('id'), 'id')) {
    const versions = await db('permitVersions').whereIn('permitId', columnOf(permits, 'id'));
    for (const { permitId, version, content } of versions) {
      const present = locations.get(content.location.id)?.areaId ?? null;
      const bearers = columnOf(bearersOf(nameKey(content.location.area)), 'id');
      const areaId = bearers.includes(present) ? present : (bearers[0] ?? present);
      await db('permitVersions').where({ permitId, version }).update({ areaId });
    }
  }
}

async function indexThoseInCharge(db) {
  for await (const permits of pagesOf(db('permits').select('id', 'issuerId'), 'id')) {
    for (const permit of permits)
      await addSearchText(
        db,
        db('permits').where({ id: permit.id }),
        (await namesInCharge(db, permit)).join('  '),
      );
  }
}

async function indexEarlierRenames(db) {
  await db.schema.createTable('namesBorne', (table) => {
    table.text('subjectId').notNullable();
    table.text('searchText').notNullable();
    table.primary(['subjectId', 'searchText']);
  });
  for await (const events of pagesOf(db('events').where('type', 'like', '%.changed'), 'seq')) {
    const changes = events.map(({ data, ...event }) => ({ ...event, ...data }));
    await indexRenames(db, changes);
    for (const { type, subjectId: id, changes: { name } = {} } of changes)
      if (type === 'user.changed' && name) await addSearchText(db, db('users').where({ id }), name.from);
  }
}

export async function up(db) {
  await addAreasOfVersions(db);
  await indexThoseInCharge(db);
  await indexEarlierRenames(db);
  if (isPostgres(db)) await addFormerRows(db);
  await noteUpgrade(db, { migration: MIGRATION, sealVersions: SEAL_VERSIONS });
  for (const [kind, version] of Object.entries(SEAL_VERSIONS))
    await upgradeSeals(db, kind, version, MIGRATION);
}

export { down } from './001-plant.js';
