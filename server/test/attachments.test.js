import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { ATTACHMENT_TYPES } from '#rules';
import { openPlant, refused } from './support/index.js';

const bytesOf = (text) => Buffer.from(text, 'latin1');
const zipOf = (path) => Buffer.from(zipSync({ [path]: strToU8('<document/>') }));
const oldOffice = (part) => Buffer.concat([bytesOf('\xd0\xcf\x11\xe0'), Buffer.from(part, 'utf16le')]);

const upload = (person, bytes) =>
  person.post('/files?name=method', bytes, { type: 'application/octet-stream' });

test('photos, PDFs and Word documents are known by their bytes, and come back whole', async (t) => {
  const { issuer } = await openPlant(t);
  for (const [kind, bytes] of [
    ['pdf', Buffer.from('\ufeff%PDF-1.7')],
    ['jpg', bytesOf('\xff\xd8\xff\xe1')],
    ['png', bytesOf('\x89PNG\r\n')],
    ['heic', bytesOf('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['heif', bytesOf('\0\0\0\x18ftypmif1\0\0\0\0mif1heic')],
    ['docx', zipOf('word/document.xml')],
    ['doc', oldOffice('WordDocument')],
  ]) {
    const { id, mediaType } = await upload(issuer, bytes);
    assert.equal(mediaType, ATTACHMENT_TYPES[kind]);
    assert.deepEqual(await issuer.get(`/files/${id}`), bytes);
  }
});

test('pages, videos and other archives are refused', async (t) => {
  const { issuer } = await openPlant(t);
  for (const bytes of [
    bytesOf('<html>%PDF-1.7'),
    bytesOf('\0\0\0\x18ftypmp42'),
    zipOf('setup.exe'),
    oldOffice('Workbook'),
  ])
    await refused(upload(issuer, bytes), 'unreadable_file', /must be a PDF, a Word document, or a photo/);
});
