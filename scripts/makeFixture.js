// Makes this release's database fixture: a small plant that every later release must open whole.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { refusalOf } from '../server/test/support/refused.js';
import { servePlant, succeeds } from '../server/test/support/servedPlant.js';
import { VERSION } from '../server/version.js';
import { ROOT } from './run.js';

const FIXTURES = join(ROOT, 'server/test/fixtures');

async function work(plant) {
  const { issuer, authority, safety, performer } = plant;
  const plan = await issuer.post('/files?name=plan.pdf', Buffer.from('%PDF-1.7'), {
    type: 'application/pdf',
  });
  const closed = await plant.active({ gasTestRequired: true, attachmentIds: [plan.id] });
  await performer.sign(closed, 'close');
  await authority.sign(closed, 'handback');

  const revised = await plant.active();
  await safety.act('suspend', revised);
  await issuer.act('new-version', revised);

  const { worker } = await plant.addContractor('Alder Welding');
  const location = await plant.addLocation('Tank 1', { parentId: plant.location.id, tag: 'T-1' });
  const active = await plant.accepted({ location, crew: [worker] });
  await refusalOf(worker.checkIn(active, { metresAway: 400 }));
  await worker.checkIn(active);

  await plant.submitted();
  await issuer.act('cancel', await plant.approved());
}

const cleanUps = [];
try {
  const plant = await servePlant({ after: (cleanUp) => cleanUps.push(cleanUp) });
  await work(plant);
  const backup = join(plant.data, 'backup.sqlite');
  await succeeds(['backup', backup, '--data', plant.data]);

  const fixture = join(FIXTURES, `${VERSION}.sqlite.gz`);
  mkdirSync(FIXTURES, { recursive: true });
  // A release's fixture never changes, so this fails until the version has been raised.
  writeFileSync(fixture, gzipSync(readFileSync(backup), { level: 9 }), { flag: 'wx' });
  console.log(`Wrote ${fixture}`);
} finally {
  for (const cleanUp of cleanUps) await cleanUp();
}
