// Instants are ISO 8601 text in UTC and dates are YYYY-MM-DD, so both sort the same way on either engine.

const key = (table) => table.text('id').primary();
const text = (table, ...names) => names.forEach((name) => table.text(name).notNullable());
const optionalText = (table, ...names) => names.forEach((name) => table.text(name));
const flag = (table, ...names) => names.forEach((name) => table.boolean(name).notNullable().defaultTo(false));
const optionalLink = (table, name, target) => table.text(name).references('id').inTable(target);
const link = (table, name, target) => optionalLink(table, name, target).notNullable();
const revision = (table) => table.integer('revision').notNullable().defaultTo(0).index();

function document(table) {
  key(table);
  text(table, 'kind', 'validUntil', 'status', 'createdAt');
  optionalText(table, 'reviewedAt', 'returnReason');
  link(table, 'companyId', 'companies');
  link(table, 'recordedById', 'users');
  optionalLink(table, 'reviewedById', 'users');
  optionalLink(table, 'fileId', 'files');
  flag(table, 'archived');
  revision(table);
  table.index('kind');
  table.index(['validUntil', 'id']);
  table.index(['status', 'validUntil']);
  table.index(['companyId', 'validUntil']);
}

const TABLES = {
  plant(table) {
    key(table);
    text(table, 'generation', 'name', 'timeZone', 'settings', 'createdAt');
    optionalText(table, 'setUpAt', 'setUpTokenHash', 'headHash', 'expiryNoteDate');
    table.integer('headSeq');
    flag(table, 'standIn');
    table.integer('revision').notNullable().defaultTo(0);
    table.integer('settingsRevision').notNullable().defaultTo(0);
  },
  events(table) {
    table.integer('seq').primary();
    text(table, 'at', 'type', 'data', 'previousHash', 'hash');
    optionalText(table, 'actorId', 'subjectId', 'permitId');
    table.index(['permitId', 'seq']);
    table.index(['subjectId', 'seq']);
  },
  companies(table) {
    key(table);
    text(table, 'name', 'nameKey', 'searchText', 'type', 'status', 'permitTypeIds', 'areaIds');
    optionalText(
      table,
      'statusReason',
      'contractUntil',
      'contactName',
      'contactPhone',
      'contactEmail',
      'sponsorId',
    );
    optionalLink(table, 'parentId', 'companies').index();
    flag(table, 'active');
    table.unique('nameKey');
  },
  users(table) {
    key(table);
    text(table, 'authId', 'name', 'searchText', 'roles');
    optionalText(table, 'email', 'phone', 'badge', 'passwordHash', 'barredReason');
    link(table, 'companyId', 'companies');
    flag(table, 'active', 'barred');
    revision(table);
    table.unique('email');
    table.unique(['companyId', 'badge']);
    table.index(['searchText', 'id']);
  },
  sessions(table) {
    key(table);
    text(table, 'tokenHash', 'createdAt', 'expiresAt');
    optionalText(table, 'label', 'passkeyChallenge');
    link(table, 'userId', 'users').index();
    flag(table, 'openedByCode');
    table.unique('tokenHash');
  },
  signInCodes(table) {
    key(table);
    text(table, 'kind', 'codeHash', 'expiresAt');
    link(table, 'userId', 'users');
    table.integer('tries').notNullable().defaultTo(0);
    table.unique(['userId', 'kind']);
  },
  tryCounts(table) {
    key(table);
    table.text('resetsAt').notNullable().index();
    table.integer('tries').notNullable();
  },
  signingKeys(table) {
    key(table);
    text(table, 'deviceId', 'method', 'publicKey', 'createdAt');
    optionalText(table, 'label', 'credentialId', 'origin', 'revokedAt');
    link(table, 'userId', 'users').index();
  },
  deviceRegistrations(table) {
    link(table, 'userId', 'users');
    text(table, 'pushHandle', 'platform', 'registeredAt');
    table.primary(['userId', 'pushHandle']);
  },
  files(table) {
    key(table);
    text(table, 'name', 'mediaType', 'sha256', 'createdAt');
    optionalText(table, 'companyId', 'permitId', 'holderId');
    link(table, 'uploadedById', 'users');
    table.integer('size').notNullable();
    table.binary('bytes').notNullable();
  },
  qualificationKinds(table) {
    key(table);
    text(table, 'name');
  },
  qualifications(table) {
    document(table);
    link(table, 'userId', 'users').index();
  },
  papers: document,
  areas(table) {
    key(table);
    text(table, 'name', 'nameKey', 'searchText', 'hazards', 'areaAuthorityIds');
    optionalText(table, 'allowedFrom', 'allowedTo', 'musterPoint', 'stop', 'countedFrom');
    table.unique('nameKey');
  },
  locations(table) {
    key(table);
    text(table, 'name', 'searchText', 'hazards', 'areaAuthorityIds', 'connectedIds');
    optionalText(table, 'tag', 'tagKey', 'allowedFrom', 'allowedTo', 'musterPoint');
    link(table, 'areaId', 'areas').index();
    optionalLink(table, 'parentId', 'locations').index();
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.integer('radiusM');
    table.integer('maxPersons');
    flag(table, 'archived');
    revision(table);
    table.unique('tagKey');
    table.index(['searchText', 'id']);
    table.index(['lat', 'lng']);
  },
  permitTypes(table) {
    key(table);
    text(
      table,
      'name',
      'searchText',
      'icon',
      'requiredQualIds',
      'requiredSignerRoles',
      'usualHazards',
      'usualPrecautions',
    );
    table.integer('maxDurationHours').notNullable();
    table.double('maxLel');
    flag(table, 'gasTestRequired', 'archived');
  },
  conflictRules(table) {
    key(table);
    text(table, 'typeIds', 'level');
  },
  permitCounters(table) {
    table.text('year').primary();
    table.integer('issued').notNullable();
  },
  permits(table) {
    key(table);
    text(table, 'number', 'state', 'description', 'searchText', 'plannedStart', 'plannedEnd', 'createdAt');
    text(table, 'performerIds', 'hazards', 'precautions', 'attachmentIds');
    optionalText(table, 'stateReason', 'submittedAt', 'approvedAt', 'startedAt', 'stoppedAt', 'closedAt');
    link(table, 'typeId', 'permitTypes');
    link(table, 'locationId', 'locations');
    link(table, 'companyId', 'companies');
    for (const person of ['issuerId', 'requestedById', 'crewLeadId']) optionalLink(table, person, 'users');
    table.integer('version').notNullable();
    table.integer('approvedVersion');
    table.integer('endWarnedVersion');
    table.integer('epoch').notNullable();
    flag(table, 'gasTestRequired', 'safetyHold');
    table.unique('number');
    table.index(['createdAt', 'id']);
    for (const filter of ['state', 'locationId', 'companyId', 'issuerId'])
      table.index([filter, 'createdAt', 'id']);
    table.index(['state', 'locationId']);
    table.index(['companyId', 'state', 'createdAt', 'id']);
  },
  permitPerformers(table) {
    link(table, 'userId', 'users');
    link(table, 'permitId', 'permits').index();
    table.primary(['userId', 'permitId']);
  },
  permitVersions(table) {
    link(table, 'permitId', 'permits');
    table.integer('version').notNullable();
    text(table, 'content', 'contentHash');
    optionalText(table, 'submittedAt', 'approvedAt');
    table.primary(['permitId', 'version']);
  },
  announcedConflicts: key,
  conflictOverrides(table) {
    key(table);
    text(table, 'reason', 'createdAt');
    link(table, 'permitId', 'permits').index();
    link(table, 'otherPermitId', 'permits').index();
    link(table, 'byId', 'users');
    table.integer('version').notNullable();
    table.integer('otherVersion').notNullable();
  },
  signatures(table) {
    key(table);
    text(table, 'step', 'role', 'name', 'forName', 'method', 'declared', 'at', 'receivedAt');
    text(table, 'hash', 'proof', 'picture', 'signed');
    optionalText(table, 'passkey');
    link(table, 'permitId', 'permits');
    link(table, 'userId', 'users');
    link(table, 'forUserId', 'users');
    link(table, 'keyId', 'signingKeys');
    table.integer('version').notNullable();
    table.integer('distanceM');
    flag(table, 'queued');
    // It tells who signed what without reading the strokes, which are most of the database.
    table.index(['permitId', 'version', 'step', 'userId', 'forUserId', 'name'], 'signatures_signers');
  },
  checkIns(table) {
    key(table);
    text(table, 'inAt', 'claimedAt', 'receivedAt');
    optionalText(table, 'outAt', 'outReceivedAt', 'outReason', 'countedAt', 'countedByName');
    link(table, 'permitId', 'permits');
    link(table, 'userId', 'users');
    link(table, 'byId', 'users');
    link(table, 'companyId', 'companies');
    optionalLink(table, 'outById', 'users');
    table.integer('version').notNullable();
    for (const measure of ['lat', 'lng', 'accuracy']) table.double(measure);
    flag(table, 'queued', 'unauthorised');
    table.index(['permitId', 'inAt']);
    table.index(['userId', 'inAt']);
    table.index(['companyId', 'inAt']);
    table.index(['permitId', 'outAt']);
    table.index(['unauthorised', 'outAt']);
  },
  gasTests(table) {
    key(table);
    text(table, 'instrument', 'faults', 'testedAt', 'testedByName');
    link(table, 'permitId', 'permits').index();
    link(table, 'locationId', 'locations');
    link(table, 'testedById', 'users');
    for (const reading of ['oxygen', 'lel', 'h2s', 'co']) table.double(reading).notNullable();
    flag(table, 'passed');
    table.integer('revision').notNullable();
    table.index(['locationId', 'revision']);
  },
  alerts(table) {
    key(table);
    text(table, 'key', 'kind', 'severity', 'state', 'message', 'since', 'createdAt', 'deliveredAt');
    optionalText(table, 'note', 'acknowledgedAt', 'resolvedAt');
    link(table, 'locationId', 'locations');
    optionalLink(table, 'permitId', 'permits').index();
    optionalLink(table, 'companyId', 'companies');
    for (const person of ['userId', 'acknowledgedBy', 'resolvedBy']) optionalLink(table, person, 'users');
    table.integer('count').notNullable();
    table.index(['key', 'state']);
    table.index(['createdAt', 'id']);
    for (const filter of ['state', 'locationId', 'companyId']) table.index([filter, 'createdAt', 'id']);
    table.index(['state', 'locationId']);
  },
  notices(table) {
    key(table);
    text(table, 'message', 'createdAt');
    optionalText(table, 'readAt');
    table.text('orderAboutId').index();
    link(table, 'userId', 'users');
    optionalLink(table, 'permitId', 'permits');
    flag(table, 'urgent');
    revision(table);
    table.index(['userId', 'createdAt', 'id']);
    table.index(['userId', 'readAt', 'createdAt']);
  },
  outbox(table) {
    key(table);
    text(table, 'subject', 'text', 'createdAt', 'dueAt');
    optionalText(table, 'page', 'endedAt');
    table.text('matter').index();
    link(table, 'userId', 'users').index();
    flag(table, 'urgent');
    table.integer('tries').notNullable();
    table.index('dueAt');
  },
  receipts(table) {
    key(table);
    text(table, 'requestHash', 'answer', 'createdAt');
    optionalText(table, 'recordId');
    link(table, 'userId', 'users');
    flag(table, 'refused');
  },
};

async function makeEventsAppendOnly(db) {
  const complaint = "'Audit events cannot be changed or removed.'";
  if (db.client.dialect === 'postgresql') {
    await db.raw(
      `create function refuse_event_change() returns trigger language plpgsql as $$ begin raise exception ${complaint}; end $$`,
    );
    await db.raw(
      'create trigger events_append_only before update or delete on events for each row execute function refuse_event_change()',
    );
    return;
  }
  for (const change of ['update', 'delete']) {
    await db.raw(
      `create trigger events_no_${change} before ${change} on events begin select raise(abort, ${complaint}); end`,
    );
  }
}

const SEARCHED_TABLES = ['permits', 'users', 'locations'];

/** Lets a search for any part of a word skip the records that lack it. */
async function indexForSearch(db) {
  if (db.client.dialect === 'postgresql') {
    await db.raw('create extension if not exists pg_trgm');
    for (const table of SEARCHED_TABLES)
      await db.raw(`create index ${table}_search on ${table} using gin ("searchText" gin_trgm_ops)`);
    return;
  }
  // The index knows a record by a number, and a backup may change the rowid of a table with a text key.
  await db.raw('create table searchedRecords (serial integer primary key, recordId text not null unique)');
  const serial = '(select serial from searchedRecords where recordId = new.id)';
  for (const table of SEARCHED_TABLES) {
    await db.raw(
      `create virtual table ${table}Search using fts5(searchText, content='', contentless_delete=1, tokenize='trigram')`,
    );
    await db.raw(
      `create trigger ${table}_search_insert after insert on ${table} begin
         insert into searchedRecords (recordId) select new.id where ${serial} is null;
         insert into ${table}Search (rowid, searchText) values (${serial}, new.searchText);
       end`,
    );
    await db.raw(
      `create trigger ${table}_search_update after update of searchText on ${table}
       when new.searchText <> old.searchText begin
         update ${table}Search set searchText = new.searchText where rowid = ${serial};
       end`,
    );
  }
}

export async function up(db) {
  for (const [name, define] of Object.entries(TABLES)) await db.schema.createTable(name, define);
  await db.raw('create unique index one_open_check_in on ?? (??) where ?? is null', [
    'checkIns',
    'userId',
    'outAt',
  ]);
  await makeEventsAppendOnly(db);
  await indexForSearch(db);
}

export function down() {
  throw new Error("A plant's records are never dropped. Restore a backup instead.");
}
