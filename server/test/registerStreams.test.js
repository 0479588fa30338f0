import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import Papa from 'papaparse';
import { FORMATS } from '../register/formats.js';
import { rowsOfXlsx } from './support/sheets.js';

const READERS = {
  csv: (bytes) => Papa.parse(String(bytes), { skipEmptyLines: true }).data,
  xlsx: rowsOfXlsx,
};

const newPage = () => Array.from({ length: 100 }, () => [randomUUID(), randomUUID()]);

for (const [format, streamOf] of Object.entries(FORMATS)) {
  test(`a long register as ${format} holds every row in order`, async () => {
    const pages = Array.from({ length: 30 }, newPage);

    const [, ...rows] = await READERS[format](await buffer(streamOf(pages)));

    assert.deepEqual(
      rows.map((row) => row.slice(0, 2)),
      pages.flat(),
    );
  });

  test(`a download as ${format} that is broken off stops reading the register`, async () => {
    const register = { pages: 0, isClosed: false };
    async function* endless() {
      try {
        for (; ; register.pages++) yield await delay(1, newPage());
      } finally {
        register.isClosed = true;
      }
    }
    const stream = streamOf(endless()).resume();
    while (register.pages < 20) await delay(10);

    stream.destroy();

    for (let tries = 0; tries < 3000 && !register.isClosed; tries++) await delay(10);
    assert.ok(register.isClosed);
  });

  test(`a download as ${format} that stalls holds the register back`, async () => {
    const PAGES = 1000;
    let taken = 0;
    async function* long() {
      for (; taken < PAGES; taken++) yield newPage();
    }
    const stream = streamOf(long());
    await once(stream, 'readable');

    for (let before = -1; taken !== before; await delay(500)) before = taken;
    assert.ok(taken < PAGES / 2, `${taken} pages were read.`);
    stream.destroy();
  });

  test(`a register as ${format} that cannot be read to its end does not look whole`, async () => {
    async function* failing() {
      yield newPage();
      throw new Error('The database went away.');
    }

    await assert.rejects(buffer(streamOf(failing())), /went away/);
  });
}
