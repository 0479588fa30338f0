import { permitActions, reasonToLeave } from '@work-permit/rules';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { launchApp, reconnect } from './support/app';
import startNetwork from './support/network';
import { phone } from './support/phone';
import startServer from './support/server';

// The first release wrote both files: a plant, and the phone of a performer there who has queued an acceptance and a
// check-in.
const fixture = (name) => gunzipSync(readFileSync(join('test/fixtures', name)));

let folder;
let server;
let network;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'work-permit-test-'));
  writeFileSync(join(folder, 'plant.sqlite'), fixture('0.1.0-plant.sqlite.gz'));
  server = await startServer('--data', folder);
  network = await startNetwork(server.url);
});

afterEach(async () => {
  jest.restoreAllMocks();
  network.stop();
  await server.stop();
  rmSync(folder, { recursive: true });
});

test('a phone that is updated offline keeps its permit and its queue, which an upgraded server takes', async () => {
  const text = fixture('0.1.0-phone.json.gz').toString();
  const stored = JSON.parse(text.replaceAll(JSON.parse(text).server, network.url));
  Object.assign(phone, { storage: new Map(stored.storage), keychain: new Map(stored.keychain) });
  const later = stored.writtenAt + 60_000;
  await server.setClock(later + 60_000);
  jest.spyOn(Date, 'now').mockReturnValue(later);
  network.condition = 'down';

  const app = await launchApp();
  const permit = app.shown({ id: stored.permitId });
  const context = { ...app.state().session, permit, now: app.now() };
  expect(app.waiting().map(({ kind }) => kind)).toEqual(['signature', 'check_in']);
  expect(permit.alerts).toMatchObject([{ title: 'Geofence', notes: [] }]);
  expect(permitActions(context).actions).toContain('check_out');
  expect(reasonToLeave(permit, permit.checkIns[0], context)).toBeNull();
  expect(await app.checkOut(permit)).toBe('queued');

  await reconnect(app, network);
  await app.sync();

  expect(app.state().queue).toEqual([]);
  expect(app.shown(permit)).toMatchObject({
    state: 'active',
    checkIns: [{ unauthorised: false, outAt: expect.any(String) }],
  });
});
