import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

async function runOnPostgres(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function temporaryFolder() {
  const path = mkdtempSync(join(tmpdir(), 'work-permit-test-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/**
 * An empty database, as { url } or { file }, with `drop()`. It is on the PostgreSQL that TEST_DATABASE_URL
 * names, or else SQLite, which is in memory unless it must be `lasting`.
 */
export async function freshDatabase({ lasting = false } = {}) {
  if (TEST_DATABASE_URL) {
    const name = `work_permit_test_${randomUUID().replaceAll('-', '')}`;
    await runOnPostgres(`create database ${name}`);
    const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
    return { url, drop: () => runOnPostgres(`drop database ${name} with (force)`) };
  }
  if (!lasting) return { drop() {} };
  const folder = temporaryFolder();
  return { file: join(folder.path, 'plant.sqlite'), drop: folder.remove };
}
