// Runs the API tests on a throwaway PostgreSQL, with the tests that only make sense there.
//   node scripts/testPostgres.js [test files]
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startCluster } from './postgres.js';
import { ROOT } from './run.js';

const testsIn = (folder) =>
  readdirSync(join(ROOT, folder))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(ROOT, folder, name));

const named = process.argv.slice(2);
const files = named.length > 0 ? named : ['server/test', 'server/test/postgres'].flatMap(testsIn);

const { url } = await startCluster({ fsync: 'off', max_connections: 500 });
const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: url },
});
process.exit(status ?? 1);
