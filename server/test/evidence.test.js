import assert from 'node:assert/strict';
import { copyFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { checkDatabase, inspect } from '../commands/inspect.js';
import { verifyEvidence } from '../evidence/file.js';
import { freshDatabase } from './support/database.js';
import { openPlant } from './support/index.js';
import { fails, folderFor, servePlant, succeeds } from './support/servedPlant.js';
import { store } from './support/sheets.js';
import { hashOf } from './support/signing.js';

async function workOnePermit(plant) {
  const file = await plant.issuer.post('/files?name=plan.pdf', Buffer.from('%PDF-1.7'), {
    type: 'application/pdf',
  });
  const permit = await plant.active({ gasTestRequired: true, attachmentIds: [file.id] });
  await plant.safety.post('/conflict-rules', { typeIds: [permit.typeId, permit.typeId], level: 'warn' });
  await plant.safety.post(`/permits/${(await plant.submitted()).id}/conflict-overrides`, {
    permitId: permit.id,
    reason: 'Blinded.',
  });
  await plant.performer.sign(permit, 'close');
  await plant.authority.sign(permit, 'handback');
  return plant.safety.read(permit);
}

/** Does what someone who owns the file can do. */
function tamperWith(file, change) {
  const db = new Database(file);
  db.exec('pragma foreign_keys = off; drop trigger events_no_update; drop trigger events_no_delete');
  change(db);
  db.close();
}

function rewriteChain(db) {
  db.exec(`update events set data = json_set(data, '$.name', 'Another plant') where seq = 1`);
  let previousHash = '0'.repeat(64);
  for (const { hash: _old, ...event } of db.prepare('select * from events order by seq').all()) {
    const hash = hashOf({ ...event, data: JSON.parse(event.data), previousHash });
    db.prepare('update events set previousHash = ?, hash = ? where seq = ?').run(
      previousHash,
      hash,
      event.seq,
    );
    previousHash = hash;
  }
  db.prepare('update plant set headHash = ?').run(previousHash);
}

test('verify names the record that was tampered with in a database', async (t) => {
  const plant = await servePlant(t);
  const { id, number, signatures, checkIns, gasTests } = await workOnePermit(plant);
  const { id: signature } = signatures.find(({ step }) => step === 'area');
  const backup = join(folderFor(t), 'backup.sqlite');
  const [, head] = /Head of the chain: (\w{64})/.exec(
    await succeeds(['backup', backup, '--data', plant.data]),
  );

  function tamperedCopy(change) {
    const data = folderFor(t);
    const file = join(data, 'plant.sqlite');
    copyFileSync(backup, file);
    tamperWith(file, change);
    return { data, file };
  }

  const ofSignature = `where id = '${signature}'`;
  const cases = {
    'a changed permit': [
      `update permits set description = 'Weld.' where number = '${number}'`,
      `Permit ${number} .* was changed`,
    ],
    'a changed state': [
      `update permits set state = 'active' where number = '${number}'`,
      `Permit ${number} .* was changed`,
    ],
    'changed signed content': [
      `update permitVersions set content = json_set(content, '$.description', 'Weld.') where permitId = '${id}'`,
      `Permit ${number} .*version 1 was changed`,
    ],
    'a removed version': [
      `delete from permitVersions where permitId = '${id}'`,
      `Permit ${number} .*version 1 is missing`,
    ],
    'an altered stroke': [
      `update signatures set signed = json_set(signed, '$.strokes[0][3].x', 1) ${ofSignature}`,
      `area signature ${signature} by Arno Authority on ${number} was altered`,
    ],
    'an altered picture': [
      `update signatures set picture = json_set(picture, '$.path', 'M0 0') ${ofSignature}`,
      `signature ${signature} was changed`,
    ],
    'an unreadable signature': [`update signatures set signed = '{' ${ofSignature}`, `${signature}`],
    'an emptied signature': [`update signatures set signed = 'null' ${ofSignature}`, `${signature}`],
    'a removed signature': [`delete from signatures ${ofSignature}`, `signature ${signature} .* was removed`],
    'a replaced key': [`update signingKeys set publicKey = 'AAAA'`, `signature .* on ${number} was altered`],
    'a moved check-in': ['update checkIns set lat = 0', `check in ${checkIns[0].id} was changed`],
    'a forged gas test': [
      `create temp table forged as select * from gasTests; update forged set id = 'forged';
       insert into gasTests select * from forged`,
      'gas test forged has no event',
    ],
    'a changed reading': ['update gasTests set lel = 1', `gas test ${gasTests[0].id} was changed`],
    'a changed override': [`update conflictOverrides set reason = 'No.'`, 'conflict override .* was changed'],
    'a removed override': ['delete from conflictOverrides', 'conflict override .* was removed'],
    'a changed attachment': [`update files set bytes = x'00'`, 'plan.pdf.* was changed'],
    'a changed event': [`update events set at = '2020-01-01' where seq = 7`, 'Event 7 .* was changed'],
    'an unreadable event': [`update events set data = '{' where seq = 7`, 'seq 7 '],
    'a removed event': ['delete from events where seq = 7', 'Event 7 is missing'],
    'a removed last event': ['delete from events where seq = (select headSeq from plant)', 'ends too soon'],
    'reordered events': [
      'update events set seq = -seq where seq in (7, 8); update events set seq = 15 + seq where seq < 0',
      'Event 7 .* was changed or moved',
    ],
  };
  for (const [name, [statement, saying]] of Object.entries(cases)) {
    await t.test(name, () =>
      assert.rejects(
        inspect(
          tamperedCopy((db) => db.exec(statement)),
          checkDatabase,
        ),
        {
          message: new RegExp(`^Not intact\\. .*${saying}`),
        },
      ),
    );
  }

  await t.test('in stretches that are checked side by side', async () => {
    const inStretches = (database) =>
      inspect(database, (db) => checkDatabase(db, { stretchLength: 7, earlierHead: head }));
    const inOne = await inspect({ file: backup }, (db) => checkDatabase(db, { earlierHead: head }));
    assert.equal(await inStretches({ file: backup }), inOne);

    for (const name of ['a removed event', 'an unreadable event', 'an altered stroke', 'a forged gas test']) {
      const [statement, saying] = cases[name];
      await assert.rejects(inStretches(tamperedCopy((db) => db.exec(statement))), {
        message: new RegExp(`^Not intact\\. .*${saying}`),
      });
    }
  });

  await t.test('an evidence file that stops short of the last event, given its hash', async () => {
    const { events, people } = await plant.safety.get(`/permits/${id}/evidence`);
    const verdictOn = ({ hash }) =>
      inspect({ file: backup }, (db) => checkDatabase(db, { earlierHead: hash }));
    assert.match(await verdictOn(events.at(-1)), new RegExp(`is the last of ${number}`));
    assert.match(await verdictOn(events.at(-2)), /has later events.*\n.* permit.closed/);
    assert.ok(people.some(({ name }) => name === plant.safety.name));
  });

  await t.test('an evidence file that the plant did not export as it is', async () => {
    const file = join(folderFor(t), 'evidence.json');
    async function checkAgainstPlant(evidence, run, saying) {
      writeFileSync(file, JSON.stringify(evidence));
      const [, hash] = /Its last event: (\w{64})/.exec(await succeeds(['verify', file]));
      return run(['verify', '--data', plant.data, '--head', hash], saying);
    }
    const evidence = await plant.safety.get(`/permits/${id}/evidence`);
    assert.match(await checkAgainstPlant(evidence, succeeds), new RegExp(`is the last of ${number}`));

    evidence.people[0].name = 'Someone Else';
    const { hash: _true, ...event } = evidence.export;
    event.data.parts.people = hashOf(evidence.people);
    evidence.export = { ...event, hash: hashOf(event) };
    await checkAgainstPlant(evidence, fails, /does not pass through/);
  });

  await t.test('a rewritten chain, given an earlier head', async () => {
    await plant.submitted();
    assert.doesNotMatch(await succeeds(['verify', '--data', plant.data, '--head', head]), new RegExp(head));
    await fails(
      ['verify', '--data', tamperedCopy(rewriteChain).data, '--head', head],
      /does not pass through/,
    );
  });
});

test('a plant that is at work while its stretches are checked is found intact', async (t) => {
  const database = await freshDatabase({ lasting: true });
  const plant = await servePlant(
    t,
    database.url ? { env: { DATABASE_URL: database.url } } : { data: dirname(database.file) },
  );
  t.after(database.drop);
  await plant.active();

  let isChecking = true;
  const working = (async () => {
    while (isChecking) await plant.approved();
  })();

  const report = await inspect(database, (db) => checkDatabase(db, { stretchLength: 3 })).finally(
    () => (isChecking = false),
  );

  await working;
  assert.match(report, /^Intact/);
});

test('verify finds a permit that was put back as it stood many events ago', async (t) => {
  const plant = await servePlant(t);
  const permit = await plant.active();
  const [earlier, file] = ['earlier.sqlite', 'later.sqlite'].map((name) => join(folderFor(t), name));
  await succeeds(['backup', earlier, '--data', plant.data]);
  const valves = Array.from({ length: 1200 }, (_, index) => `Valve ${index},52,19`);
  await store(plant.admin, 'locations', Buffer.from(['name,lat,lng', ...valves].join('\n')));
  await plant.issuer.act('suspend', permit);
  assert.match(
    await succeeds(['backup', file, '--data', plant.data]),
    /Intact: 1 permits, 3 signatures and 12\d\d events/,
  );

  tamperWith(file, (db) =>
    db.exec(`attach '${earlier}' as earlier; replace into permits select * from earlier.permits`),
  );

  await assert.rejects(inspect({ file }, checkDatabase), {
    message: new RegExp(`Permit ${permit.number} .* was changed after event 12\\d\\d`),
  });
});

test('verify names the record that was tampered with in an evidence file', async (t) => {
  const plant = await openPlant(t);
  const { id, number } = await workOnePermit(plant);
  const evidence = await plant.safety.get(`/permits/${id}/evidence`);
  const [signature] = evidence.signatures;
  const middle = evidence.events.findIndex(({ type }) => type === 'permit.approved');

  function tampered(change) {
    const copy = structuredClone(evidence);
    change(copy);
    return JSON.stringify(copy);
  }

  const cases = {
    'a changed permit': [({ permit }) => (permit.description = 'Weld.'), `Permit ${number} .* was changed`],
    'changed signed content': [
      ({ versions }) => (versions[0].content.hazards = ['x']),
      'version 1 was changed',
    ],
    'an altered stroke': [
      ({ signatures }) => signatures[0].signed.strokes[0][3].x++,
      `${signature.id} .* altered`,
    ],
    'a removed signature': [({ signatures }) => signatures.shift(), `${signature.id} .* is missing`],
    'a removed key': [(file) => (file.signingKeys = []), `${signature.id} .* not made with a key`],
    'a removed check-in': [({ checkIns }) => checkIns.pop(), `${evidence.checkIns[0].id} .* is missing`],
    'a changed event': [({ events }) => (events[middle].actorId = id), 'permit.approved.* was changed'],
    'a removed event': [
      ({ events }) => events.splice(middle, 1),
      `Event ${evidence.events[middle + 1].seq} .* missing`,
    ],
    'a removed last event': [({ events }) => events.pop(), `Permit ${number} .* a later event is missing`],
    'reordered events': [
      ({ events }) => events.push(...events.splice(middle, 1)),
      'permit.approved.* out of order',
    ],
    "a person's name": [({ people }) => (people[0].name = 'Someone Else'), '"people" was changed'],
    'a removed person': [({ people }) => people.pop(), '"people" was changed'],
    "the plant's name": [(file) => (file.plant.name = 'Another plant'), '"plant" was changed'],
    'an added part': [(file) => (file.remark = 'Approved.'), '"remark" was changed'],
    'a changed export event': [(file) => (file.export.data.parts.people = ''), 'exported.* was changed'],
    'passing for the first format': [
      (file) => Object.assign(file, { formatVersion: 1, export: undefined }),
      'export is missing',
    ],
    'a missing part': [(file) => delete file.events, 'a part of it is missing'],
  };
  for (const [name, [change, saying]] of Object.entries(cases))
    await t.test(name, () =>
      assert.rejects(verifyEvidence(tampered(change)), { message: new RegExp(saying) }),
    );

  await t.test('from the command line, with no server', async () => {
    const file = join(folderFor(t), 'evidence.json');
    writeFileSync(file, JSON.stringify(evidence));
    assert.match(await succeeds(['verify', file]), /^Intact: PTW-2027-0001 \(closed\), 5 signatures/);
    writeFileSync(file, tampered(cases['an altered stroke'][0]));
    await fails(['verify', file], new RegExp(signature.id));
  });
});
